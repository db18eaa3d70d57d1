import type { ReactNode } from 'react';

import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/base/Touchable';
import { listInstrumentBadges } from '@/components/records/InstrumentBadges';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { InstrumentSummary } from '@/types/instruments';
import { getInstrumentValueCents } from '@/utils/gain';
import { joinWithCommas } from '@/utils/text';

const ACCESSIBILITY_ACTIONS = [{ name: 'select', label: 'Select' }];

export type InstrumentItemProps = {
  instrument: InstrumentSummary;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (id: string) => void;
  onToggleSelected: (id: string) => void;
};

type InstrumentTouchableProps = InstrumentItemProps & {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Opens the instrument, or selects it on a long press and in selection mode. */
export const InstrumentTouchable = ({
  instrument,
  isSelected,
  onOpen,
  onToggleSelected,
  style,
  children,
}: InstrumentTouchableProps): ReactNode => {
  const { formatMoney } = useFormatters();
  const today = useToday();
  const isSelecting = isSelected !== undefined;
  const valueCents = getInstrumentValueCents(instrument);
  const labelParts = [
    instrument.name,
    instrument.year,
    valueCents !== null && formatMoney(valueCents),
    ...listInstrumentBadges(instrument, today).map(badge => badge.label),
  ];
  const toggleSelected = () => onToggleSelected(instrument.id);

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={joinWithCommas(labelParts)}
      aria-checked={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleSelected}
      onPress={isSelecting ? toggleSelected : () => onOpen(instrument.id)}
      onLongPress={toggleSelected}
      style={style}
    >
      {children}
    </Touchable>
  );
};
