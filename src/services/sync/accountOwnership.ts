import { getDeviceState, setDeviceState } from '../database/deviceState';
import type { Transaction } from '../database/transaction';

import { resetSyncState } from './syncReset';

type Account = { id: string; email: string };

/** Sets the account that the database belongs to. A new one receives everything on the device. */
export const assignAccount = async (
  transaction: Transaction,
  account: Account | null,
): Promise<void> => {
  const accountId = account?.id ?? null;
  if (accountId === (await getDeviceState(transaction, 'accountId'))) {
    return;
  }
  await setDeviceState(transaction, 'accountId', accountId);
  await setDeviceState(transaction, 'accountEmail', account?.email ?? null);
  await setDeviceState(transaction, 'lastSyncAt', null);
  await setDeviceState(transaction, 'isCurrencyShared', false);
  await resetSyncState(transaction);
};
