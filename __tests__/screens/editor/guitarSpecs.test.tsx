import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/app/createTestServices';
import {
  chooseType,
  openExistingEditor,
  openFilledEditor,
  saveEditor,
} from '../../support/flows/editor';
import { fillField, pressButton } from '../../support/flows/userActions';
import {
  insertInstrument,
  listSavedInstruments,
} from '../../support/records/instruments';

it('saves every guitar spec', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);

  await fillField('Scale length', '24,75');
  await fillField('Frets', '22');
  await fillField('Pickups', 'HH');
  await fillField('Body wood', 'Mahogany');
  await fillField('Neck', 'Maple');
  await saveEditor();

  const [instrument] = await listSavedInstruments(services);
  expect(instrument.guitarSpecs).toEqual({
    scaleLengthInches: 24.75,
    stringCount: 6,
    fretCount: 22,
    pickupConfiguration: 'HH',
    bodyWood: 'Mahogany',
    neck: 'Maple',
  });
});

it('changes a default string count with the type', async () => {
  await openFilledEditor(await createTestServices());

  await chooseType('Bass');

  expect(screen.getByLabelText('Strings')).toHaveDisplayValue('4');
});

it('keeps a typed string count when the type changes', async () => {
  await openFilledEditor(await createTestServices());
  await fillField('Strings', '5');

  await chooseType('Bass');

  expect(screen.getByLabelText('Strings')).toHaveDisplayValue('5');
});

it('stores a string count that equals the default of the previous type', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { guitarSpecs: null });
  await openExistingEditor(services);

  await chooseType('Bass');
  await fillField('Strings', '6');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([
    { guitarSpecs: { stringCount: 6 } },
  ]);
});

it('hides guitar specs for a type that is not guitar-like', async () => {
  await openFilledEditor(await createTestServices());

  await chooseType('Amp');

  expect(screen.queryByText('Guitar specs')).not.toBeOnTheScreen();
});

it('ignores an invalid guitar spec once it is hidden', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);
  await fillField('Scale length', '99');

  await chooseType('Amp');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([
    { typeId: 'amp', guitarSpecs: null },
  ]);
});

it('keeps stored guitar specs through a type that has none', async () => {
  const services = await createTestServices();
  await insertInstrument(services);
  await openExistingEditor(services);
  await fillField('Frets', '21');
  await saveEditor();

  for (const typeName of ['Amp', 'Electric Guitar']) {
    await pressButton('Edit');
    await chooseType(typeName);
    await saveEditor();
  }

  expect(await listSavedInstruments(services)).toMatchObject([
    { typeId: 'electric-guitar', guitarSpecs: { fretCount: 21 } },
  ]);
});
