import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { StackScreen } from '@/components/screen/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import type { BackupChoices, OpenedBackup } from '@/types/backup';
import { describeOutcomeWithNames } from '@/utils/backup/backupMessages';
import { toCalendarDate } from '@/utils/dates';

import { BackupChanges } from './BackupChanges';
import { CurrencyChoice } from './CurrencyChoice';
import { FormatCard } from './FormatCard';

type BackupReviewProps = {
  backup: OpenedBackup;
  onImport: (choices: BackupChoices) => void;
  onCancel: () => void;
};

export const BackupReview = ({
  backup: { preview, fileName, exportedAt },
  onImport,
  onCancel,
}: BackupReviewProps): ReactNode => {
  const formatters = useFormatters();
  const { currency, outcomes } = preview;
  const [restoresDeleted, setRestoresDeleted] = useState(false);
  const [currencyCode, setCurrencyCode] = useState(currency.resultCode);
  const hasChanges = preview.hasChanges || restoresDeleted;

  const getImportLabel = () => {
    if (!hasChanges) {
      return 'Nothing to import';
    }
    return currencyCode === null
      ? 'Choose a currency to import'
      : 'Import backup';
  };

  const startImport = () => {
    if (currencyCode !== null) {
      onImport({ restoresDeleted, currencyCode });
    }
  };

  return (
    <StackScreen
      title="Import backup"
      footer={
        <>
          <Button
            label={getImportLabel()}
            disabled={!hasChanges || currencyCode === null}
            onPress={startImport}
          />
          <Button variant="text" label="Cancel import" onPress={onCancel} />
        </>
      }
    >
      <FormatCard
        icon="archive-outline"
        title={formatters.formatDate(toCalendarDate(exportedAt), 'long')}
        caption={fileName}
      />
      {currency.resultCode === null && hasChanges && (
        <CurrencyChoice
          currency={currency}
          selectedCode={currencyCode}
          onSelect={setCurrencyCode}
        />
      )}
      <BackupChanges preview={preview} />
      {outcomes.deletedSince.recordCount > 0 && (
        <>
          <SectionHeader variant="label" title="Deleted since this backup" />
          <RowGroup>
            <SwitchRow
              icon="delete-restore"
              title="Bring back"
              subtitle={describeOutcomeWithNames(
                outcomes.deletedSince,
                formatters,
              )}
              value={restoresDeleted}
              onChange={setRestoresDeleted}
            />
          </RowGroup>
        </>
      )}
    </StackScreen>
  );
};
