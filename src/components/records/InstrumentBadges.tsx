import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '@/components/display/Badge';
import { useToday } from '@/hooks/useToday';
import type { InstrumentSummary } from '@/types/instruments';
import { isBatteryDue } from '@/utils/battery';

type BadgeContent = ComponentProps<typeof Badge>;

const BADGES = {
  sold: { label: 'Sold', icon: 'tag-check-outline', tone: 'neutral' },
  missing: { label: 'Missing', icon: 'alert-outline', tone: 'negative' },
  loan: {
    label: 'On loan',
    icon: 'account-arrow-right-outline',
    tone: 'accent',
  },
  repair: { label: 'In repair', icon: 'wrench-outline', tone: 'accent' },
  battery: {
    label: 'Battery',
    icon: 'battery-alert-variant-outline',
    tone: 'warning',
  },
} satisfies Record<string, BadgeContent>;

/** Returns the badges that apply, most urgent first. */
export const listInstrumentBadges = (
  instrument: InstrumentSummary,
  today: string,
): BadgeContent[] => {
  if (instrument.status === 'sold') {
    return [BADGES.sold];
  }
  return [
    instrument.activeMissingKind !== null && BADGES.missing,
    instrument.activeLoanKind !== null && BADGES[instrument.activeLoanKind],
    isBatteryDue(instrument.batteryChangedDate, today) && BADGES.battery,
  ].filter(badge => badge !== false);
};

type InstrumentBadgesProps = { instrument: InstrumentSummary };

/** Renders the badges as siblings; the parent lays them out. */
export const InstrumentBadges = ({
  instrument,
}: InstrumentBadgesProps): ReactNode => {
  const today = useToday();
  return listInstrumentBadges(instrument, today).map(badge => (
    <Badge key={badge.label} {...badge} />
  ));
};
