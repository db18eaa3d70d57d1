import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  fillField,
  listSavedInstruments,
  openFilledEditor,
  openNewEditor,
  pressButton,
} from '../../support/editorActions';

it('blocks the save with an inline error for an invalid year', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await fillField(user, 'Year', '2029');
  await pressButton(user, 'Save');

  expect(
    await screen.findByText('Enter a year, 1700 to 2028'),
  ).toBeOnTheScreen();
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
