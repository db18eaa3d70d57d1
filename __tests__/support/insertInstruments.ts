import type { AppServices } from '@/services/appServices';
import { createInstruments } from '@/services/repositories/instruments';
import type { NewInstrument } from '@/types/instruments';

/** Inserts all of `instruments` in one transaction. */
export const insertInstruments = (
  { recordStore }: Pick<AppServices, 'recordStore'>,
  instruments: Partial<NewInstrument>[],
) =>
  recordStore.write(transaction =>
    createInstruments(
      transaction,
      instruments.map(overrides => ({
        typeId: 'electric-guitar',
        model: 'Stratocaster',
        ...overrides,
      })),
    ),
  );
