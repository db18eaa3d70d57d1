import type { BatteryEdit, Electronics, PickupEdit } from '@/types/history';
import type { SqlReader } from '@/types/sql';
import { pickChangedFields } from '@/utils/changes';
import { comparePickupPositions } from '@/utils/history/electronics';

import { getRecord, listRecords } from '../database/recordQueries';
import {
  createRecord,
  saveRecord,
  updateRecord,
} from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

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

export const savePickup = async (
  transaction: Transaction,
  { instrumentId, initial, fields }: PickupEdit,
): Promise<void> => {
  if (initial === null) {
    await createRecord(transaction, 'pickup', {
      ...fields,
      instrumentId,
      createdAt: transaction.now,
    });
  } else {
    await updateRecord(
      transaction,
      'pickup',
      initial.id,
      pickChangedFields(initial, fields),
    );
  }
};

export const saveBattery = (
  transaction: Transaction,
  { instrumentId, initial, fields }: BatteryEdit,
): Promise<void> =>
  initial === null
    ? saveRecord(transaction, 'battery', {
        ...fields,
        id: instrumentId,
        instrumentId,
      })
    : updateRecord(
        transaction,
        'battery',
        initial.id,
        pickChangedFields(initial, fields),
      );
