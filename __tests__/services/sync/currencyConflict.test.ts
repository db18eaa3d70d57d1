import {
  getCurrencyCode,
  saveCurrencyCode,
} from '@/services/repositories/currency';
import { resolveCurrencyConflict } from '@/services/sync/currencyConflict';

import {
  advanceSync,
  createOtherDevice,
  createSignedInDevice,
  signIn,
} from '../../support/features/syncDevices';
import {
  insertInstrument,
  listModels,
} from '../../support/records/instruments';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const EURO_LOCALE = {
  languageTag: 'de-DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
};

/** Returns a synced phone with a dollar amount, and a signed-out tablet in a euro locale. */
const createDevices = async () => {
  const phone = await createSignedInDevice();
  await insertInstrument(phone, { model: 'Jaguar', purchasePriceCents: 100 });
  await advanceSync();
  return {
    phone,
    tablet: await createOtherDevice(phone, { locale: EURO_LOCALE }),
  };
};

it('pauses when both sides hold amounts in different currencies', async () => {
  const { tablet } = await createDevices();
  await insertInstrument(tablet, { purchasePriceCents: 200 });

  await signIn(tablet);

  expect(tablet.syncEngine.getState().failure).toMatchObject({
    reason: 'currency',
    conflict: { deviceCode: 'EUR', accountCode: 'USD' },
  });
});

it('exchanges no record before the choice, even when the currency is on the last page', async () => {
  const { phone, tablet } = await createDevices();
  await phone.recordStore.write(transaction =>
    saveCurrencyCode(transaction, 'CAD'),
  );
  await advanceSync();
  phone.server.pageSize = 1;
  await insertInstrument(tablet, { model: 'Mustang', purchasePriceCents: 200 });

  await signIn(tablet);

  expect(await listModels(tablet)).toEqual(['Mustang']);
  expect(await listModels(phone)).toEqual(['Jaguar']);
});

it.each(['USD', 'EUR'])(
  'merges both collections in %s once it is chosen',
  async code => {
    const { phone, tablet } = await createDevices();
    await insertInstrument(tablet, {
      model: 'Mustang',
      purchasePriceCents: 200,
    });
    await signIn(tablet);
    const { conflict } = tablet.syncEngine.getState().failure;

    await tablet.recordStore.write(transaction =>
      resolveCurrencyConflict(transaction, conflict, code),
    );
    await advanceSync();

    expect(await listModels(phone)).toEqual(['Jaguar', 'Mustang']);
    expect(await getCurrencyCode(phone.recordStore)).toBe(code);
    expect(await getCurrencyCode(tablet.recordStore)).toBe(code);
  },
);

it('gives a device without amounts the account’s currency', async () => {
  const { tablet } = await createDevices();

  await signIn(tablet);

  expect(await getCurrencyCode(tablet.recordStore)).toBe('USD');
});

it('follows a later change of currency without asking', async () => {
  const { phone, tablet } = await createDevices();
  await signIn(tablet);

  await phone.recordStore.write(transaction =>
    saveCurrencyCode(transaction, 'CAD'),
  );
  await advanceSync();

  expect(await getCurrencyCode(tablet.recordStore)).toBe('CAD');
});

it('relabels neither device when both push a different default at once', async () => {
  const phone = await createSignedInDevice();
  const tablet = await signIn(
    await createOtherDevice(phone, { locale: EURO_LOCALE }),
  );

  await insertInstrument(phone, { purchasePriceCents: 100 });
  await insertInstrument(tablet, { purchasePriceCents: 200 });
  await Promise.all([phone.syncEngine.syncNow(), tablet.syncEngine.syncNow()]);
  await advanceSync();

  expect(await getCurrencyCode(phone.recordStore)).toBe('USD');
  expect(await getCurrencyCode(tablet.recordStore)).toBe('EUR');
});
