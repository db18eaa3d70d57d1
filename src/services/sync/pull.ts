import type { PullPage } from '@/types/backend';

import { getDeviceState, setDeviceState } from '../database/deviceState';
import type { Transaction } from '../database/transaction';
import { getCurrencyCode } from '../repositories/currency';
import { purgeExpiredChildren } from '../repositories/expiredChildren';
import { refreshValueSnapshot } from '../repositories/valueSnapshots';

import { acceptPulledCurrency, findCurrencyEnvelope } from './currencyConflict';
import { applyPulledRecords } from './pulledRecords';
import { resolveUnknownConflicts } from './recordAdoption';
import { waitForDelay } from './scheduling';
import type { SyncContext } from './syncContext';

type ReceivedPage = PullPage & { clockOffsetMs: number };

const fetchPage = async (
  { callApi, clock }: SyncContext,
  cursor: string | null,
): Promise<ReceivedPage> => {
  const page = await callApi((api, options) =>
    api.pullRecords(cursor, options),
  );
  return { ...page, clockOffsetMs: page.serverTime - clock.now() };
};

const storePage = async (
  transaction: Transaction,
  { records, cursor, clockOffsetMs }: ReceivedPage,
): Promise<void> => {
  await acceptPulledCurrency(transaction, records);
  await applyPulledRecords(transaction, records);
  await setDeviceState(transaction, 'syncCursor', cursor);
  await setDeviceState(transaction, 'clockOffsetMs', clockOffsetMs);
  if (transaction.changedTables.has('instrument')) {
    await setDeviceState(transaction, 'hasPulledInstruments', true);
  }
};

/** The snapshot and the purge need the whole collection and scale with it, so both are gated. */
const finishPull = async (
  transaction: Transaction,
  deviceTime: number,
): Promise<void> => {
  await resolveUnknownConflicts(transaction);
  if (await getDeviceState(transaction, 'hasPulledInstruments')) {
    await refreshValueSnapshot(transaction);
    await setDeviceState(transaction, 'hasPulledInstruments', false);
  }
  const lastPurgeDate = await getDeviceState(transaction, 'lastPurgeDate');
  if (lastPurgeDate !== transaction.today) {
    await purgeExpiredChildren(transaction);
    await setDeviceState(transaction, 'lastPurgeDate', transaction.today);
  }
  await setDeviceState(transaction, 'lastSyncAt', deviceTime);
};

/** Stores every page after the cursor, each in one transaction with its own cursor. */
export const pullChanges = async (
  context: SyncContext,
  onPageStored: (recordCount: number) => void,
): Promise<void> => {
  const { recordStore, clock, signal } = context;
  const commitPage = async (page: ReceivedPage) => {
    if (page.hasMore) {
      // Yields to the event loop, which sends the next request and handles user input.
      await waitForDelay(0, signal);
    }
    await recordStore.write(transaction => storePage(transaction, page));
    onPageStored(page.records.length);
  };

  const cursor = await getDeviceState(recordStore, 'syncCursor');
  let page = await fetchPage(context, cursor);
  while (page.hasMore) {
    const nextPage = fetchPage(context, page.cursor);
    // Marks a rejection as handled until it is awaited below.
    nextPage.catch(() => undefined);
    await commitPage(page);
    page = await nextPage;
  }
  await commitPage(page);
  // A separate transaction, so that its `now` has the new clock offset.
  await recordStore.write(transaction => finishPull(transaction, clock.now()));
};

/**
 * Reads ahead to the account's currency record without storing any page, so that a
 * `CurrencyConflictError` precedes the first amount shown in the wrong currency.
 */
export const checkAccountCurrency = async (
  context: SyncContext,
): Promise<void> => {
  const { recordStore } = context;
  if (
    (await getDeviceState(recordStore, 'isCurrencyShared')) ||
    (await getCurrencyCode(recordStore)) === null
  ) {
    return;
  }

  const cursor = await getDeviceState(recordStore, 'syncCursor');
  let page = await fetchPage(context, cursor);
  while (page.hasMore && !findCurrencyEnvelope(page.records)) {
    page = await fetchPage(context, page.cursor);
  }
  await recordStore.write(transaction =>
    acceptPulledCurrency(transaction, page.records),
  );
};
