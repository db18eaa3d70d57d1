import type { RecordData } from '@/types/records';
import type { SqlReader } from '@/types/sql';

import type { Transaction } from './transaction';

/** Values that belong to this device and commit together with the records they describe. */
type DeviceState = {
  /** The account that the database belongs to. */
  accountId: string;
  /** Server time minus device time, in milliseconds. */
  clockOffsetMs: number;
  /** The totals when the value snapshot was last checked. */
  checkedTotals: RecordData<'value_snapshot'>;
};

export const getDeviceState = async <Key extends keyof DeviceState>(
  reader: SqlReader,
  key: Key,
): Promise<DeviceState[Key] | null> => {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM device_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
};

export const setDeviceState = async <Key extends keyof DeviceState>(
  transaction: Transaction,
  key: Key,
  value: DeviceState[Key] | null,
): Promise<void> => {
  await transaction.execute(
    'REPLACE INTO device_state (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
  transaction.changedTables.add('device_state');
};
