import { deleteRecords } from '@/services/database/recordWrites';
import {
  getStringHistory,
  listStringSuggestions,
} from '@/services/repositories/stringSets';

import { createTestServices } from '../../support/app/createTestServices';
import { insertStringSet } from '../../support/records/history';
import { insertInstrument } from '../../support/records/instruments';

describe('getStringHistory', () => {
  it('keeps the latest installed set active when an older one is entered later', async () => {
    const services = await createTestServices();
    await insertStringSet(services, {
      brand: 'Elixir',
      installedDate: '2026-12-01',
      createdAt: 1,
    });
    await insertStringSet(services, {
      brand: 'GHS',
      installedDate: '2026-03-01',
      createdAt: 2,
    });

    const { activeSet } = await getStringHistory(
      services.recordStore,
      'guitar',
    );

    expect(activeSet?.brand).toBe('Elixir');
  });

  it('activates the later entry of two on one day', async () => {
    const services = await createTestServices();
    await insertStringSet(services, { brand: 'GHS', createdAt: 2 });
    await insertStringSet(services, { brand: 'Elixir', createdAt: 1 });

    const { activeSet } = await getStringHistory(
      services.recordStore,
      'guitar',
    );

    expect(activeSet?.brand).toBe('GHS');
  });

  it('removes each set on the day that the next was installed', async () => {
    const services = await createTestServices();
    for (const installedDate of ['2026-06-01', '2026-12-01', '2026-01-01']) {
      await insertStringSet(services, { installedDate });
    }

    const { removedSets } = await getStringHistory(
      services.recordStore,
      'guitar',
    );

    expect(removedSets).toMatchObject([
      { installedDate: '2026-06-01', removedDate: '2026-12-01' },
      { installedDate: '2026-01-01', removedDate: '2026-06-01' },
    ]);
  });

  it('reactivates the previous set when the active one is deleted', async () => {
    const services = await createTestServices();
    await insertStringSet(services, {
      brand: 'GHS',
      installedDate: '2026-03-01',
    });
    const activeId = await insertStringSet(services);
    await services.recordStore.write(transaction =>
      deleteRecords(transaction, 'string_set', [activeId]),
    );

    const history = await getStringHistory(services.recordStore, 'guitar');

    expect(history).toMatchObject({
      activeSet: { brand: 'GHS' },
      removedSets: [],
    });
  });
});

describe('listStringSuggestions', () => {
  it('lists what was installed on the same type, most recent first', async () => {
    const services = await createTestServices();
    await insertInstrument(services, { id: 'guitar' });
    await insertInstrument(services, { id: 'bass', typeId: 'bass' });
    await insertStringSet(services, {
      gauge: '10–46',
      installedDate: '2026-01-01',
    });
    await insertStringSet(services, {
      gauge: '9–42',
      installedDate: '2026-06-01',
    });
    await insertStringSet(services, { gauge: '45–105', instrumentId: 'bass' });

    const suggestions = await listStringSuggestions(
      services.recordStore,
      'guitar',
    );

    expect(suggestions).toEqual({
      brands: ['Elixir'],
      gauges: ['9–42', '10–46'],
    });
  });
});
