import { RecordNotFoundError } from '@/types/errors';
import type {
  Instrument,
  InstrumentChanges,
  NewInstrument,
} from '@/types/instruments';
import type { RecordData } from '@/types/records';
import type { GuitarSpecs } from '@/types/records/catalog';
import { removeDuplicates } from '@/utils/collections';
import { createId } from '@/utils/ids';

import { getRecord } from '../database/recordQueries';
import {
  deleteRecords,
  saveRecords,
  updateRecord,
} from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { ensureLabel, ensureLabels } from './labels';

const DEFAULT_FIELDS = {
  year: null,
  serial: null,
  color: null,
  condition: null,
  purchasePriceCents: null,
  purchaseDate: null,
  estimatedValueCents: null,
  rating: 0,
  favorite: false,
  notes: '',
  status: 'owned',
  soldPriceCents: null,
  soldDate: null,
  guitarSpecs: null,
} as const;

const EMPTY_GUITAR_SPECS: GuitarSpecs = {
  scaleLengthInches: null,
  stringCount: null,
  fretCount: null,
  bodyWood: null,
  neck: null,
  pickupConfiguration: null,
};

/** Adds today's valuation for each instrument that has an estimated value. */
const recordValuations = (
  transaction: Transaction,
  instruments: Pick<Instrument, 'id' | 'estimatedValueCents'>[],
): Promise<void> =>
  saveRecords(
    transaction,
    'valuation',
    instruments.flatMap(({ id, estimatedValueCents }) =>
      estimatedValueCents === null
        ? []
        : {
            id: createId(),
            instrumentId: id,
            date: transaction.today,
            valueCents: estimatedValueCents,
            createdAt: transaction.now,
          },
    ),
  );

type LabelResolvers = Record<
  'getBrandId' | 'getLocationId' | 'getTagId',
  (name: string) => string
>;

/** Creates the brands, locations and tags that `inputs` name. It reads every existing label. */
export const ensureInstrumentLabels = async (
  transaction: Transaction,
  inputs: NewInstrument[],
): Promise<LabelResolvers> => ({
  getBrandId: await ensureLabels(
    transaction,
    'brand',
    inputs.flatMap(input => input.brandName ?? []),
  ),
  getLocationId: await ensureLabels(
    transaction,
    'location',
    inputs.flatMap(input => input.locationName ?? []),
  ),
  getTagId: await ensureLabels(
    transaction,
    'tag',
    inputs.flatMap(input => input.tagNames ?? []),
  ),
});

/** A caller that writes in chunks passes `resolvers`, so that the labels are read once. */
export const createInstruments = async (
  transaction: Transaction,
  inputs: NewInstrument[],
  resolvers?: LabelResolvers,
): Promise<void> => {
  const { getBrandId, getLocationId, getTagId } =
    resolvers ?? (await ensureInstrumentLabels(transaction, inputs));

  const instruments = inputs.map(
    ({
      id,
      brandName,
      locationName,
      tagNames = [],
      ...fields
    }): Instrument => ({
      ...DEFAULT_FIELDS,
      ...fields,
      id: id ?? createId(),
      brandId: brandName ? getBrandId(brandName) : null,
      locationId: locationName ? getLocationId(locationName) : null,
      tagIds: removeDuplicates(tagNames.map(getTagId)),
      estimatedValueUpdatedAt:
        typeof fields.estimatedValueCents === 'number' ? transaction.now : null,
      createdAt: transaction.now,
    }),
  );
  await saveRecords(transaction, 'instrument', instruments);
  await recordValuations(transaction, instruments);
};

/** Returns the id of the new instrument. */
export const createInstrument = async (
  transaction: Transaction,
  { id = createId(), ...input }: NewInstrument,
): Promise<string> => {
  await createInstruments(transaction, [{ ...input, id }]);
  return id;
};

/** Writes only the given fields. A new estimated value also adds a valuation. */
export const updateInstrument = async (
  transaction: Transaction,
  id: string,
  { brandName, locationName, guitarSpecs, ...fields }: InstrumentChanges,
): Promise<void> => {
  const current = await getRecord(transaction, 'instrument', id);
  if (current === null) {
    throw new RecordNotFoundError('instrument', id);
  }

  const changes: Partial<RecordData<'instrument'>> = fields;
  if (brandName !== undefined) {
    changes.brandId = await ensureLabel(transaction, 'brand', brandName);
  }
  if (locationName !== undefined) {
    changes.locationId = await ensureLabel(
      transaction,
      'location',
      locationName,
    );
  }
  if (guitarSpecs !== undefined) {
    changes.guitarSpecs = guitarSpecs && {
      ...(current.guitarSpecs ?? EMPTY_GUITAR_SPECS),
      ...guitarSpecs,
    };
  }

  const { estimatedValueCents = current.estimatedValueCents } = fields;
  if (estimatedValueCents !== current.estimatedValueCents) {
    changes.estimatedValueUpdatedAt =
      estimatedValueCents === null ? null : transaction.now;
    await recordValuations(transaction, [{ id, estimatedValueCents }]);
  }
  await updateRecord(transaction, 'instrument', id, changes);
};

/** Adds a valuation even when the amount is unchanged, which confirms it as current. */
export const revalueInstrument = async (
  transaction: Transaction,
  id: string,
  estimatedValueCents: number,
): Promise<void> => {
  await updateRecord(transaction, 'instrument', id, {
    estimatedValueCents,
    estimatedValueUpdatedAt: transaction.now,
  });
  await recordValuations(transaction, [{ id, estimatedValueCents }]);
};

/** Leaves photos and history in place, for `purgeExpiredChildren`. */
export const deleteInstruments = (
  transaction: Transaction,
  ids: string[],
): Promise<void> => deleteRecords(transaction, 'instrument', ids);
