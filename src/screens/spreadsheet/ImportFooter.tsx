import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { Banner } from '@/components/feedback/Banner';
import { useFormatters } from '@/hooks/useFormatters';

type ImportFooterProps = {
  itemCount: number;
  problemCount: number;
  openQuestionCount: number;
  /** True while the preview does not yet reflect the latest choice. */
  isUpdating: boolean;
  hasFailed: boolean;
  onImport: () => void;
};

export const ImportFooter = ({
  itemCount,
  problemCount,
  openQuestionCount,
  isUpdating,
  hasFailed,
  onImport,
}: ImportFooterProps): ReactNode => {
  const { goBack } = useNavigation();
  const { formatCount } = useFormatters();

  const getLabel = () => {
    if (openQuestionCount > 0) {
      return `Answer ${formatCount(openQuestionCount, 'question')} to import`;
    }
    if (itemCount === 0) {
      return 'Nothing to import';
    }
    const items = formatCount(itemCount, 'item');
    return problemCount > 0
      ? `Skip ${formatCount(problemCount, 'row')} and import ${items}`
      : `Import ${items}`;
  };

  return (
    <>
      {hasFailed && (
        <Banner
          variant="error"
          message="Couldn’t import, so nothing was added. Check your free storage, then try again."
        />
      )}
      <Button
        label={getLabel()}
        busy={isUpdating}
        disabled={itemCount === 0 || openQuestionCount > 0}
        onPress={onImport}
      />
      {problemCount > 0 && (
        <Button variant="text" label="Cancel import" onPress={goBack} />
      )}
    </>
  );
};
