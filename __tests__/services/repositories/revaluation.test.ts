import { getRecord } from '@/services/database/recordQueries';
import {
  applyRevaluation,
  revertRevaluation,
} from '@/services/repositories/revaluation';
import { listValuations } from '@/services/repositories/valuations';

import { createTestServices } from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';

const VALUATION_TIME = new Date(2025, 5, 1);

const revalueAndRevert = async () => {
  const { clock, recordStore } = await createTestServices();
  clock.setTime(VALUATION_TIME);
  await insertInstrument(
    { recordStore },
    { id: 'guitar', estimatedValueCents: 95_000 },
  );
  clock.setTime(new Date(2027, 0, 15));
  const revaluation = await recordStore.write(transaction =>
    applyRevaluation(transaction, 'guitar', 120_000),
  );
  await recordStore.write(transaction =>
    revertRevaluation(transaction, revaluation),
  );
  return recordStore;
};

it('restores the previous estimate and its date on revert', async () => {
  const recordStore = await revalueAndRevert();

  expect(await getRecord(recordStore, 'instrument', 'guitar')).toMatchObject({
    estimatedValueCents: 95_000,
    estimatedValueUpdatedAt: VALUATION_TIME.getTime(),
  });
});

it('removes only the added valuation on revert', async () => {
  const recordStore = await revalueAndRevert();

  expect(await listValuations(recordStore, 'guitar')).toMatchObject([
    { date: '2025-06-01', valueCents: 95_000 },
  ]);
});
