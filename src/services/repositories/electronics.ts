import type { BatteryEdit, Electronics } from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';
import { comparePickupPositions } from '@/utils/history/electronics';

import { getRecord, listRecords } from '../database/recordQueries';
import { saveRecord, updateRecord } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

import { assertInstrumentExists } from './historyEntries';

export const getElectronics = async (
  reader: SqlReader,
  instrumentId: string,
): Promise<Electronics> => {
  const pickups = await listRecords(reader, 'pickup', {
    where: 'instrument_id = ?',
    parameters: [instrumentId],
    orderBy: 'created_at, id',
  });
  return {
    pickups: pickups.sort(comparePickupPositions),
    battery: await getRecord(reader, 'battery', instrumentId),
  };
};

export const saveBattery = async (
  transaction: Transaction,
  { instrumentId, initial, fields }: BatteryEdit,
): Promise<void> => {
  await assertInstrumentExists(transaction, instrumentId);
  if (initial === null) {
    const battery = { ...fields, id: instrumentId, instrumentId };
    await saveRecord(transaction, 'battery', battery);
  } else {
    const changes = pickChangedFields(initial, fields);
    await updateRecord(transaction, 'battery', initial.id, changes);
  }
};
