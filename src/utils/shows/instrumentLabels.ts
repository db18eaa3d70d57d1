import type { InstrumentSummary } from '@/types/instruments';

import { groupByKey } from '../collections';
import { getNameKey } from '../searchText';

export const REMOVED_INSTRUMENT_LABEL = 'Instrument removed';

const QUALIFIER_FIELDS = ['brandName', 'color', 'year', 'serial'] as const;

/**
 * Maps each id to the instrument's model. Instruments that share a model also get the first
 * field that differs among them: `Stratocaster (Surf Green)`.
 */
export const buildInstrumentLabels = (
  instruments: InstrumentSummary[],
): Map<string, string> => {
  const labels = new Map<string, string>();
  const groups = groupByKey(instruments, ({ model }) => getNameKey(model));

  for (const group of groups.values()) {
    const qualifierField = QUALIFIER_FIELDS.find(
      field =>
        group.length > 1 &&
        new Set(group.map(instrument => instrument[field])).size ===
          group.length,
    );
    for (const instrument of group) {
      const { id, model } = instrument;
      const qualifier = qualifierField && instrument[qualifierField];
      labels.set(id, qualifier ? `${model} (${qualifier})` : model);
    }
  }
  return labels;
};
