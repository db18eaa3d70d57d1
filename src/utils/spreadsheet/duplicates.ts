import type { InstrumentInput } from '@/types/instruments';
import type { ImportItem } from '@/types/spreadsheet';

import { groupByKey } from '../collections';
import { formatInstrumentName } from '../instruments';

import { getPhraseKey } from './vocabulary';

export type InstrumentIdentity = Pick<
  InstrumentInput,
  'brandName' | 'model' | 'serial'
>;

type Keys = { name: string; serial: string | null };

const getKeys = ({ brandName, model, serial }: InstrumentIdentity): Keys => ({
  name: getPhraseKey(formatInstrumentName(brandName, model)),
  serial:
    serial && `${getPhraseKey(brandName ?? model)} ${getPhraseKey(serial)}`,
});

/**
 * An item repeats an instrument that has its brand and serial or, when either has no serial,
 * its name. An instrument matches one item only, so a second SM57 is new.
 */
export const findDuplicateRowNumbers = (
  items: ImportItem[],
  instruments: InstrumentIdentity[],
): Set<number> => {
  const rowNumbers = new Set<number>();
  if (instruments.length === 0) {
    return rowNumbers;
  }
  const unmatchedInstruments = new Set(instruments.map(getKeys));
  const rows = items.map(({ rowNumber, instrument }) => ({
    rowNumber,
    ...getKeys(instrument),
  }));

  const matchRows = (
    getRowKey: (keys: Keys) => string | null,
    getInstrumentKey = getRowKey,
  ) => {
    const candidates = groupByKey([...unmatchedInstruments], getInstrumentKey);
    candidates.delete(null);
    for (const row of rows.filter(
      ({ rowNumber }) => !rowNumbers.has(rowNumber),
    )) {
      const instrument = candidates.get(getRowKey(row))?.pop();
      if (instrument) {
        unmatchedInstruments.delete(instrument);
        rowNumbers.add(row.rowNumber);
      }
    }
  };

  const getName = ({ name }: Keys) => name;
  const getNameWithoutSerial = ({ name, serial }: Keys) =>
    serial ? null : name;
  matchRows(({ serial }) => serial);
  matchRows(getName, getNameWithoutSerial);
  matchRows(getNameWithoutSerial, getName);
  return rowNumbers;
};
