import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  chooseType,
  fillField,
  listSavedInstruments,
  openExistingEditor,
  openFilledEditor,
  pressButton,
  saveEditor,
} from '../../support/editorActions';
import { insertInstrument } from '../../support/insertInstrument';

it('saves every guitar spec', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await fillField(user, 'Scale length', '24,75');
  await fillField(user, 'Frets', '22');
  await fillField(user, 'Pickups', 'HH');
  await fillField(user, 'Body wood', 'Mahogany');
  await fillField(user, 'Neck', 'Maple');
  await saveEditor(user);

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
  const user = await openFilledEditor(await createTestServices());

  await chooseType(user, 'Bass');

  expect(screen.getByLabelText('Strings')).toHaveDisplayValue('4');
});

it('keeps a typed string count when the type changes', async () => {
  const user = await openFilledEditor(await createTestServices());
  await fillField(user, 'Strings', '5');

  await chooseType(user, 'Bass');

  expect(screen.getByLabelText('Strings')).toHaveDisplayValue('5');
});

it('stores a string count that equals the default of the previous type', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { guitarSpecs: null });
  const user = await openExistingEditor(services);

  await chooseType(user, 'Bass');
  await fillField(user, 'Strings', '6');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { guitarSpecs: { stringCount: 6 } },
  ]);
});

it('hides guitar specs for a type that is not guitar-like', async () => {
  const user = await openFilledEditor(await createTestServices());

  await chooseType(user, 'Amp');

  expect(screen.queryByText('Guitar specs')).not.toBeOnTheScreen();
});

it('ignores an invalid guitar spec once it is hidden', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);
  await fillField(user, 'Scale length', '99');

  await chooseType(user, 'Amp');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { typeId: 'amp', guitarSpecs: null },
  ]);
});

it('keeps stored guitar specs through a type that has none', async () => {
  const services = await createTestServices();
  await insertInstrument(services);
  const user = await openExistingEditor(services);
  await fillField(user, 'Frets', '21');
  await saveEditor(user);

  for (const typeName of ['Amp', 'Electric Guitar']) {
    await pressButton(user, 'Edit');
    await chooseType(user, typeName);
    await saveEditor(user);
  }

  expect(await listSavedInstruments(services)).toMatchObject([
    { typeId: 'electric-guitar', guitarSpecs: { fretCount: 21 } },
  ]);
});
