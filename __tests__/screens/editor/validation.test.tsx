import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/app/createTestServices';
import { openFilledEditor, openNewEditor } from '../../support/flows/editor';
import { fillField, pressButton } from '../../support/flows/userActions';
import { listSavedInstruments } from '../../support/records/instruments';

it('blocks the save with an inline error for an invalid year', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);

  await fillField('Year', '2029');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a year, 1700 to 2028'),
  ).toBeOnTheScreen();
  expect(await listSavedInstruments(services)).toEqual([]);
});

it('blocks the save without a type', async () => {
  const services = await createTestServices();
  await openNewEditor(services);

  await fillField('Model', 'Test S');
  await pressButton('Save');

  expect(await screen.findByText('Choose the type')).toBeOnTheScreen();
  expect(await listSavedInstruments(services)).toEqual([]);
});
