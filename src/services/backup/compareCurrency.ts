import type { BackupData, CurrencyComparison } from '@/types/backup';
import type { DeviceLocale } from '@/types/platform';
import type { KnownEnvelope } from '@/types/records';
import type { SqlReader } from '@/types/sql';

import { getEffectiveCurrencyCode, hasAmounts } from '../repositories/currency';

import { compareRecords } from './compareRecords';

const hasAmount = ({ entity, data }: KnownEnvelope): boolean =>
  entity !== 'value_snapshot' &&
  Object.entries(data).some(
    ([field, value]) => field.endsWith('Cents') && value !== null,
  );

/** Amounts keep their currency. When neither side has any, the newer setting wins. */
export const compareCurrency = async (
  reader: SqlReader,
  { records, currencyCode: backupCode }: BackupData,
  locale: DeviceLocale,
): Promise<CurrencyComparison> => {
  const deviceCode = await getEffectiveCurrencyCode(reader, locale);
  const backupHasAmounts = records.some(hasAmount);

  if (await hasAmounts(reader)) {
    const isConflict = backupHasAmounts && backupCode !== deviceCode;
    return {
      deviceCode,
      backupCode,
      resultCode: isConflict ? null : deviceCode,
    };
  }
  const [setting] = await compareRecords(
    reader,
    records.filter(record => record.entity === 'currency'),
  );
  const isNewer = setting?.outcome === 'new' || setting?.outcome === 'updated';
  const resultCode = backupHasAmounts || isNewer ? backupCode : deviceCode;
  return { deviceCode, backupCode, resultCode };
};
