import { useRef, type ReactNode } from 'react';

import type { IconName } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';

import { BottomSheet, type SheetProps } from './BottomSheet';

export type SheetAction = {
  label: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = SheetProps & { actions: readonly SheetAction[] };

/** Runs the chosen action after the sheet has closed, so that it can present a modal. */
export const ActionSheet = ({
  actions,
  onClosed,
  ...sheetProps
}: ActionSheetProps): ReactNode => {
  const chosenActionRef = useRef<SheetAction | null>(null);

  const chooseAction = (action: SheetAction) => {
    chosenActionRef.current = action;
    sheetProps.onClose();
  };

  const runChosenAction = () => {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    onClosed?.();
    action?.onPress();
  };

  return (
    <BottomSheet {...sheetProps} onClosed={runChosenAction}>
      <RowGroup variant="plain">
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            chevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
};
