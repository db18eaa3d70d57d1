import type { InstrumentSummary } from '@/types/instruments';

import { CONDITION_LABELS } from '../conditions';
import type { Formatters } from '../formatters';
import { getStringLayout } from '../tunings';

export type Spec = { label: string; value: string };

const listPresentSpecs = (
  valuesByLabel: Record<string, string | number | null | undefined>,
): Spec[] =>
  Object.entries(valuesByLabel)
    .map(([label, value]) => ({ label, value: String(value ?? '') }))
    .filter(spec => spec.value !== '');

export const listGeneralSpecs = (
  instrument: InstrumentSummary,
  { formatDate }: Formatters,
): Spec[] =>
  listPresentSpecs({
    Type: instrument.type.name,
    Year: instrument.year,
    Color: instrument.color,
    Condition: instrument.condition && CONDITION_LABELS[instrument.condition],
    Location: instrument.locationName,
    Purchased: instrument.purchaseDate && formatDate(instrument.purchaseDate),
    Tags: instrument.tagNames.join(', '),
  });

export const listGuitarSpecs = (
  instrument: InstrumentSummary,
  { formatNumber }: Formatters,
): Spec[] => {
  const { type, guitarSpecs } = instrument;
  if (!type.isGuitarLike || guitarSpecs === null) {
    return [];
  }
  const { scaleLengthInches, fretCount } = guitarSpecs;
  return listPresentSpecs({
    'Scale length':
      scaleLengthInches && `${formatNumber(scaleLengthInches)} in`,
    Strings: getStringLayout(instrument)?.count,
    Frets: fretCount === 0 ? 'Fretless' : fretCount,
    'Body wood': guitarSpecs.bodyWood,
    Neck: guitarSpecs.neck,
    Pickups: guitarSpecs.pickupConfiguration,
  });
};
