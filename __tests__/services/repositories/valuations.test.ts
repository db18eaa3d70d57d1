import { getRecord } from '@/services/database/recordQueries';
import { updateInstrument } from '@/services/repositories/instruments';
import {
  deleteValuation,
  listValuations,
  updateValuation,
} from '@/services/repositories/valuations';

import { createTestServices } from '../../support/app/createTestServices';
import { insertValuation } from '../../support/records/history';
import { insertInstrument } from '../../support/records/instruments';

const createValuedGuitar = async () => {
  const services = await createTestServices();
  const { recordStore } = services;
  await insertInstrument(services, {
    id: 'guitar',
    estimatedValueCents: 95_000,
  });
  await insertValuation(services, '2026-03-01', 80_000);
  const [latest, earlier] = await listValuations(recordStore, 'guitar');
  const getGuitar = () => getRecord(recordStore, 'instrument', 'guitar');
  return { recordStore, latest, earlier, getGuitar };
};

describe('the estimated value', () => {
  it('ignores an edit of an earlier valuation', async () => {
    const { recordStore, earlier, getGuitar } = await createValuedGuitar();

    await recordStore.write(transaction =>
      updateValuation(transaction, earlier, {
        date: '2026-03-01',
        valueCents: 70_000,
      }),
    );

    expect(await getGuitar()).toMatchObject({ estimatedValueCents: 95_000 });
  });

  it('follows the valuation that a changed date makes the latest', async () => {
    const { recordStore, latest, getGuitar } = await createValuedGuitar();

    await recordStore.write(transaction =>
      updateValuation(transaction, latest, {
        date: '2025-01-01',
        valueCents: 95_000,
      }),
    );

    expect(await getGuitar()).toMatchObject({
      estimatedValueCents: 80_000,
      estimatedValueUpdatedAt: new Date(2026, 2, 1).getTime(),
    });
  });

  it('is cleared with the last valuation', async () => {
    const { recordStore, latest, earlier, getGuitar } =
      await createValuedGuitar();

    await recordStore.write(async transaction => {
      await deleteValuation(transaction, latest);
      await deleteValuation(transaction, earlier);
    });

    expect(await getGuitar()).toMatchObject({
      estimatedValueCents: null,
      estimatedValueUpdatedAt: null,
    });
  });

  it('stays empty after the user cleared it', async () => {
    const { recordStore, latest, getGuitar } = await createValuedGuitar();
    await recordStore.write(transaction =>
      updateInstrument(transaction, 'guitar', { estimatedValueCents: null }),
    );

    await recordStore.write(transaction =>
      deleteValuation(transaction, latest),
    );

    expect(await getGuitar()).toMatchObject({ estimatedValueCents: null });
  });
});
