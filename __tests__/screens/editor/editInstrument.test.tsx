import { screen } from '@testing-library/react-native';

import {
  deleteInstruments,
  updateInstrument,
} from '@/services/repositories/instruments';

import { createTestServices } from '../../support/app/createTestServices';
import { writeConcurrently } from '../../support/app/renderApp';
import { openExistingEditor, saveEditor } from '../../support/flows/editor';
import { fillField, pressButton } from '../../support/flows/userActions';
import {
  insertInstrument,
  listSavedInstruments,
} from '../../support/records/instruments';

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
  await openExistingEditor(services);
  await fillField('Year', '1964');
  await saveEditor();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Year')).toHaveDisplayValue('1964');
});

it('clears a field whose text is removed', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  await openExistingEditor(services);

  await fillField('Estimated value', '');
  await saveEditor();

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
  await openExistingEditor(services);

  await saveEditor();

  expect(await readRows()).toEqual(rowsBefore);
});

describe('when a change arrives while the editor is open', () => {
  it('keeps both the typed field and the changed one', async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { color: 'Black' });
    await openExistingEditor(services);
    await fillField('Year', '1964');

    await writeConcurrently(services, transaction =>
      updateInstrument(transaction, id, { color: 'Red' }),
    );
    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { year: 1964, color: 'Red' },
    ]);
  });

  it('merges guitar specs field by field', async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services);
    await openExistingEditor(services);
    await fillField('Frets', '21');

    await writeConcurrently(services, transaction =>
      updateInstrument(transaction, id, { guitarSpecs: { neck: 'Maple' } }),
    );
    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { guitarSpecs: { fretCount: 21, neck: 'Maple' } },
    ]);
  });
});

describe('when a deletion arrives while the editor is open', () => {
  const typeThenDelete = async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { brandName: 'Fender' });
    await openExistingEditor(services);
    await fillField('Notes', 'New nut');
    await writeConcurrently(services, transaction =>
      deleteInstruments(transaction, [id]),
    );
    return { services, id };
  };

  it('says so and keeps the typed text', async () => {
    await typeThenDelete();

    expect(
      await screen.findByText('Deleted on another device'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New nut');
  });

  it('restores the instrument on Save', async () => {
    const { services, id } = await typeThenDelete();

    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { id, name: 'Fender Stratocaster', notes: 'New nut' },
    ]);
  });
});
