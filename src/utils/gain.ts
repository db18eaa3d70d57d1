import type { Instrument } from '@/types/instruments';

type InstrumentAmounts = Pick<
  Instrument,
  'status' | 'purchasePriceCents' | 'estimatedValueCents' | 'soldPriceCents'
>;

export type Gain = {
  amountCents: number;
  /** Null when the cost is 0, because the ratio is undefined. */
  percent: number | null;
};

/** The sold price of a sold item; otherwise the estimate, or else the purchase price. */
export const getInstrumentValueCents = (
  instrument: InstrumentAmounts,
): number | null =>
  instrument.status === 'sold'
    ? instrument.soldPriceCents
    : (instrument.estimatedValueCents ?? instrument.purchasePriceCents);

export const calculateGain = (valueCents: number, costCents: number): Gain => ({
  amountCents: valueCents - costCents,
  percent:
    costCents === 0 ? null : ((valueCents - costCents) / costCents) * 100,
});

/** Returns null for an instrument with no purchase price. */
export const calculateInstrumentGain = (
  instrument: InstrumentAmounts,
): Gain | null => {
  const valueCents = getInstrumentValueCents(instrument);
  return valueCents === null || instrument.purchasePriceCents === null
    ? null
    : calculateGain(valueCents, instrument.purchasePriceCents);
};
