import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  fillField,
  listSavedInstruments,
  openFilledEditor,
  openNewEditor,
  pressButton,
  saveEditor,
} from '../../support/editorActions';

it.each([
  ['Model', '  ', 'Enter the model'],
  ['Year', '1699', 'Enter a year, 1700 to 2028'],
  ['Year', '2029', 'Enter a year, 1700 to 2028'],
  ['Purchase price', '-1', 'Enter 0 or more'],
  ['Purchase price', '9.999', 'Use at most 2 decimals'],
  ['Estimated value', 'a lot', 'Enter an amount, like 1250'],
  ['Scale length', '9.9', 'Enter inches, 10 to 40'],
  ['Scale length', '40.1', 'Enter inches, 10 to 40'],
  ['Strings', '0', 'Enter a number, 1 to 24'],
  ['Frets', '21.5', 'Enter a number, 0 to 40'],
])('blocks the save when %s is "%s"', async (label, text, expectedMessage) => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await fillField(user, label, text);
  await pressButton(user, 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await listSavedInstruments(services)).toEqual([]);
});

it('blocks the save without a type', async () => {
  const services = await createTestServices();
  const user = await openNewEditor(services);

  await fillField(user, 'Model', 'Test S');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Choose the type')).toBeOnTheScreen();
  expect(await listSavedInstruments(services)).toEqual([]);
});

it.each([
  ['Year', '1700', { year: 1700 }],
  ['Year', '2028', { year: 2028 }],
  ['Purchase price', '0', { purchasePriceCents: 0 }],
  ['Scale length', '10', { guitarSpecs: { scaleLengthInches: 10 } }],
  ['Scale length', '40', { guitarSpecs: { scaleLengthInches: 40 } }],
])('accepts %s at its limit of %s', async (label, text, expectedFields) => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await fillField(user, label, text);
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([expectedFields]);
});
