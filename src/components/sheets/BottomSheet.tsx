import type { ReactNode } from 'react';

import { FieldRegistryContext } from '@/components/form/fieldRegistry';

import { SheetModal } from './SheetModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type BottomSheetProps = SheetPanelProps & {
  /** Called after the dismissal has finished, when iOS can present a picker or another modal. */
  onClosed?: () => void;
};

export type SheetProps = Pick<
  BottomSheetProps,
  'visible' | 'title' | 'onClose' | 'onClosed'
>;

export const BottomSheet = ({
  onClosed,
  ...panelProps
}: BottomSheetProps): ReactNode => (
  <SheetModal
    visible={panelProps.visible}
    label={panelProps.title}
    onClose={panelProps.onClose}
    onClosed={onClosed}
  >
    {/* Fields in a sheet are not part of the form behind it. */}
    <FieldRegistryContext value={null}>
      <SheetPanel {...panelProps} />
    </FieldRegistryContext>
  </SheetModal>
);
