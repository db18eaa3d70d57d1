import { act, screen } from '@testing-library/react-native';

import type { Transaction } from '@/services/database/transaction';
import {
  deleteInstruments,
  updateInstrument,
} from '@/services/repositories/instruments';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import {
  fillField,
  listSavedInstruments,
  openExistingEditor,
  pressButton,
  saveEditor,
} from '../../support/editorActions';
import { insertInstrument } from '../../support/insertInstrument';

const writeConcurrently = (
  services: TestServices,
  write: (transaction: Transaction) => Promise<unknown>,
) => act(() => services.recordStore.write(write));

it('shows amounts with the decimal separator of the locale', async () => {
  const services = await createTestServices({
    locale: {
      languageTag: 'de-DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
    },
  });
  await insertInstrument(services, { purchasePriceCents: 6490 });

  await openExistingEditor(services);

  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('64,90');
});

it('opens with the values of the previous edit', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { year: 1962 });
  const user = await openExistingEditor(services);
  await fillField(user, 'Year', '1964');
  await saveEditor(user);

  await pressButton(user, 'Edit');

  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('1964');
});

it('clears a field whose text is removed', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  const user = await openExistingEditor(services);

  await fillField(user, 'Estimated value', '');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { estimatedValueCents: null },
  ]);
});

it('writes no new version when nothing changed', async () => {
  const services = await createTestServices();
  await insertInstrument(services, {
    brandName: 'Fender',
    estimatedValueCents: 95_000,
  });
  const readRows = () => services.database.query('SELECT * FROM instrument');
  const rowsBefore = await readRows();
  const user = await openExistingEditor(services);

  await saveEditor(user);

  expect(await readRows()).toEqual(rowsBefore);
});

describe('when a change arrives while the editor is open', () => {
  it('keeps both the typed field and the changed one', async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { color: 'Black' });
    const user = await openExistingEditor(services);
    await fillField(user, 'Year', '1964');

    await writeConcurrently(services, transaction =>
      updateInstrument(transaction, id, { color: 'Red' }),
    );
    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { year: 1964, color: 'Red' },
    ]);
  });

  it('merges guitar specs field by field', async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services);
    const user = await openExistingEditor(services);
    await fillField(user, 'Frets', '21');

    await writeConcurrently(services, transaction =>
      updateInstrument(transaction, id, { guitarSpecs: { neck: 'Maple' } }),
    );
    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { guitarSpecs: { fretCount: 21, neck: 'Maple' } },
    ]);
  });
});

describe('when a deletion arrives while the editor is open', () => {
  const typeThenDelete = async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { brandName: 'Fender' });
    const user = await openExistingEditor(services);
    await fillField(user, 'Notes', 'New nut');
    await writeConcurrently(services, transaction =>
      deleteInstruments(transaction, [id]),
    );
    return { services, user, id };
  };

  it('says so and keeps the typed text', async () => {
    await typeThenDelete();

    expect(
      await screen.findByText('Deleted on another device'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New nut');
  });

  it('restores the instrument on Save', async () => {
    const { services, user, id } = await typeThenDelete();

    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { id, name: 'Fender Stratocaster', notes: 'New nut' },
    ]);
  });
});
