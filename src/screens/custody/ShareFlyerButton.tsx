import { useState, type ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { useShareMissingFlyer } from '@/hooks/report/useShareMissingFlyer';
import { useRunAction } from '@/hooks/useRunAction';

type ShareFlyerButtonProps = { missingReportId: string };

export const ShareFlyerButton = ({
  missingReportId,
}: ShareFlyerButtonProps): ReactNode => {
  const runAction = useRunAction();
  const shareMissingFlyer = useShareMissingFlyer();
  const [isSharing, setIsSharing] = useState(false);

  const shareFlyer = () => {
    setIsSharing(true);
    return shareMissingFlyer(missingReportId).finally(() =>
      setIsSharing(false),
    );
  };

  return (
    <Button
      label="Share flyer"
      variant="secondary"
      busy={isSharing}
      onPress={() =>
        runAction(shareFlyer, 'Couldn’t make the flyer. Try again.')
      }
    />
  );
};
