import type { AppServices } from '@/services/appServices';
import { createInstrument } from '@/services/repositories/instruments';
import type { NewInstrument } from '@/types/instruments';

/** Returns the new instrument's id. Labels are given by name: `brandName`, `tagNames`. */
export const insertInstrument = (
  { recordStore }: Pick<AppServices, 'recordStore'>,
  overrides: Partial<NewInstrument> = {},
) =>
  recordStore.write(transaction =>
    createInstrument(transaction, {
      typeId: 'electric-guitar',
      model: 'Stratocaster',
      ...overrides,
    }),
  );
