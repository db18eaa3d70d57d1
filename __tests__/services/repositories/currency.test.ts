import {
  getCurrencyCode,
  saveCurrencyCode,
} from '@/services/repositories/currency';

import { createTestServices } from '../../support/app/createTestServices';
import { insertInstrument } from '../../support/records/instruments';

it('stores no currency before the first amount', async () => {
  const services = await createTestServices();

  await insertInstrument(services);

  expect(await getCurrencyCode(services.recordStore)).toBeNull();
});

it('stores the currency of the locale with the first amount, at updatedAt 0', async () => {
  const services = await createTestServices();

  await insertInstrument(services, { purchasePriceCents: 80_000 });

  expect(
    await services.recordStore.query('SELECT updated_at, data FROM currency'),
  ).toEqual([{ updated_at: 0, data: '{"code":"USD"}' }]);
});

it('keeps a chosen currency when the first amount is entered', async () => {
  const services = await createTestServices();
  await services.recordStore.write(transaction =>
    saveCurrencyCode(transaction, 'EUR'),
  );

  await insertInstrument(services, { purchasePriceCents: 80_000 });

  expect(await getCurrencyCode(services.recordStore)).toBe('EUR');
});
