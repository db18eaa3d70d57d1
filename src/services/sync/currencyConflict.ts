import {
  isKnownEnvelope,
  type KnownEnvelope,
  type RecordEnvelope,
} from '@/types/records';
import { CURRENCY_RECORD_ID } from '@/types/records/catalog';
import type { CurrencyConflict } from '@/types/sync';

import { getDeviceState, setDeviceState } from '../database/deviceState';
import { getEnvelopes } from '../database/envelopes';
import { rewriteEnvelope } from '../database/recordWrites';
import type { Transaction } from '../database/transaction';

export class CurrencyConflictError extends Error {
  readonly conflict: CurrencyConflict;

  constructor(conflict: CurrencyConflict) {
    super(
      `deviceCode ${conflict.deviceCode} differs from accountCode ${conflict.accountCode}`,
    );
    this.conflict = conflict;
  }
}

export const findCurrencyEnvelope = (
  envelopes: RecordEnvelope[],
): KnownEnvelope | undefined =>
  envelopes
    .filter(({ entity, deleted }) => entity === 'currency' && !deleted)
    .find(isKnownEnvelope);

/**
 * Throws `CurrencyConflictError` when `pulledEnvelopes` hold a different currency,
 * unless it is a user's change to one that both sides already shared.
 */
export const acceptPulledCurrency = async (
  transaction: Transaction,
  pulledEnvelopes: RecordEnvelope[],
): Promise<void> => {
  const pulled = findCurrencyEnvelope(pulledEnvelopes);
  if (pulled === undefined) {
    return;
  }
  const storedEnvelopes = await getEnvelopes(transaction, 'currency', [
    CURRENCY_RECORD_ID,
  ]);
  const stored = findCurrencyEnvelope([...storedEnvelopes.values()]);

  if (stored !== undefined && stored.data.code !== pulled.data.code) {
    const isShared = await getDeviceState(transaction, 'isCurrencyShared');
    const areBothDefaults = stored.updatedAt === 0 && pulled.updatedAt === 0;
    if (!isShared || areBothDefaults) {
      throw new CurrencyConflictError({
        deviceCode: String(stored.data.code),
        accountCode: String(pulled.data.code),
        accountEnvelope: pulled,
      });
    }
  }
  await setDeviceState(transaction, 'isCurrencyShared', true);
};

export const resolveCurrencyConflict = async (
  transaction: Transaction,
  { accountEnvelope }: CurrencyConflict,
  code: string,
): Promise<void> => {
  await rewriteEnvelope(transaction, {
    ...accountEnvelope,
    data: { ...accountEnvelope.data, code },
  });
  await setDeviceState(transaction, 'isCurrencyShared', true);
};
