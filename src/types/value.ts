import type {
  CollectionTotals,
  InstrumentFilter,
  InstrumentSummary,
} from './instruments';
import type { LiveRecord } from './records';

export type SalesTotals = {
  itemCount: number;
  proceedsCents: number;
  /** Items with no purchase price, which `pricedProceedsCents` omits. */
  unpricedItemCount: number;
  pricedProceedsCents: number;
  costCents: number;
};

export type ValueOverview = {
  totals: CollectionTotals;
  /** The part of `totals` that is reported lost or stolen. */
  missing: CollectionTotals;
  sales: SalesTotals;
  snapshots: LiveRecord<'value_snapshot'>[];
  biggestGains: InstrumentSummary[];
  biggestLosses: InstrumentSummary[];
};

export type BreakdownDimension = 'type' | 'brand' | 'location';

export type BreakdownGroup = {
  key: string;
  name: string;
  /** Matches exactly the instruments of the group. */
  filter: Partial<InstrumentFilter>;
};

export type BreakdownEntry = BreakdownGroup & {
  itemCount: number;
  valueCents: number;
};
