import type { RecordData } from '@/types/records';
import type { SqlReader } from '@/types/sql';

import type { Transaction } from './transaction';

/** Values that belong to this device and commit together with the records they describe. */
type DeviceState = {
  /** The account that the database belongs to. */
  accountId: string;
  accountEmail: string;
  /** The server's cursor after the last stored page. */
  syncCursor: string;
  /** Epoch milliseconds on the device's clock. */
  lastSyncAt: number;
  /** Whether this device and the account have settled on one currency. */
  isCurrencyShared: boolean;
  /** Whether a pull changed instruments since the value snapshot was last checked. */
  hasPulledInstruments: boolean;
  /** The calendar date on which a pull last purged deleted instruments. */
  lastPurgeDate: string;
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
