import { type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { useShareMissingFlyer } from '@/hooks/report/useShareMissingFlyer';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

type ShareFlyerButtonProps = { missingReportId: string };

export const ShareFlyerButton = ({
  missingReportId,
}: ShareFlyerButtonProps): ReactNode => {
  const { isRunning, runAction } = useExclusiveAction();
  const shareMissingFlyer = useShareMissingFlyer();

  return (
    <Button
      label="Share flyer"
      variant="secondary"
      busy={isRunning}
      onPress={() =>
        runAction(
          () => shareMissingFlyer(missingReportId),
          'Couldn’t make the flyer. Try again.',
        )
      }
    />
  );
};
