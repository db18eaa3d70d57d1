import type { ReactNode } from 'react';

import { StyleSheet, type AccessibilityProps } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { sizes } from '@/theme/theme';

/** Props for the control that moves an item: the start of a drag and the equivalent actions. */
export type DragProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> & {
  onPressIn?: () => void;
  onPressOut: () => void;
  onLongPress?: () => void;
  delayLongPress?: number;
};

type DragHandleProps = DragProps & { itemName: string };

export const DragHandle = ({
  itemName,
  ...dragProps
}: DragHandleProps): ReactNode => (
  <Touchable
    aria-label={`Reorder ${itemName}`}
    {...dragProps}
    style={styles.handle}
  >
    <Icon name="drag-horizontal-variant" color="textMuted" />
  </Touchable>
);

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
