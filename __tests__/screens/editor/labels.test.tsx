import { screen } from '@testing-library/react-native';

import { ensureLabel, listLabels } from '@/services/repositories/labels';

import { createTestServices } from '../../support/createTestServices';
import {
  addLabel,
  fillField,
  listSavedInstruments,
  openExistingEditor,
  openFilledEditor,
  openNewEditor,
  pressButton,
  pressSheetButton,
  saveEditor,
} from '../../support/editorActions';
import { insertInstrument } from '../../support/insertInstrument';

it('suggests a well-known brand while the user types', async () => {
  const user = await openNewEditor(await createTestServices());

  await pressButton(user, 'Brand, Optional');
  await fillField(user, 'Search or add', 'hofn');
  await pressSheetButton(user, 'Add “Höfner”');

  expect(
    screen.getByRole('button', { name: 'Brand, Höfner' }),
  ).toBeOnTheScreen();
});

it('links a picked location to its existing record', async () => {
  const services = await createTestServices();
  const locationId = await services.recordStore.write(transaction =>
    ensureLabel(transaction, 'location', 'Attic'),
  );
  const user = await openFilledEditor(services);

  await pressButton(user, 'Location, Optional');
  await user.press(await screen.findByRole('radio', { name: 'Attic' }));
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([{ locationId }]);
});

it('writes no brand when the form is discarded', async () => {
  const services = await createTestServices();
  const user = await openNewEditor(services);
  await addLabel(user, 'Brand', 'Homemade');

  await pressButton(user, 'Close');
  await pressSheetButton(user, 'Discard');

  expect(await listLabels(services.recordStore, 'brand')).toEqual([]);
});

it('adds several tags in one visit to the sheet', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await pressButton(user, 'Add tag');
  await fillField(user, 'Search or add', 'Vintage');
  await pressButton(user, 'Add “Vintage”');
  await fillField(user, 'Search or add', 'Touring');
  await pressButton(user, 'Add “Touring”');
  await pressSheetButton(user, 'Done');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { tagNames: ['Vintage', 'Touring'] },
  ]);
});

it('removes a tag through its chip', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { tagNames: ['Vintage', 'Touring'] });
  const user = await openExistingEditor(services);

  await pressButton(user, 'Remove tag Vintage');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { tagNames: ['Touring'] },
  ]);
});
