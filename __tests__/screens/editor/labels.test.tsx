import { screen } from '@testing-library/react-native';

import { applyBulkEdit } from '@/services/repositories/bulkEdits';
import { ensureLabel, listLabels } from '@/services/repositories/labels';
import type { BulkEdit } from '@/types/collection';

import { createTestServices } from '../../support/app/createTestServices';
import { writeConcurrently } from '../../support/app/renderApp';
import {
  addLabel,
  openExistingEditor,
  openFilledEditor,
  openNewEditor,
  pressSheetButton,
  saveEditor,
} from '../../support/flows/editor';
import {
  fillField,
  pressButton,
  pressRadio,
} from '../../support/flows/userActions';
import {
  createServicesWithGuitar,
  insertInstrument,
  listSavedInstruments,
} from '../../support/records/instruments';

it('suggests a well-known brand while the user types', async () => {
  await openNewEditor(await createTestServices());

  await pressButton('Brand, Optional');
  await fillField('Search or add', 'hofn');
  await pressSheetButton('Add “Höfner”');

  expect(
    screen.getByRole('button', { name: 'Brand, Höfner' }),
  ).toBeOnTheScreen();
});

it('links a picked location to its existing record', async () => {
  const services = await createTestServices();
  const locationId = await services.recordStore.write(transaction =>
    ensureLabel(transaction, 'location', 'Attic'),
  );
  await openFilledEditor(services);

  await pressButton('Location, Optional');
  await pressRadio('Attic');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([{ locationId }]);
});

it('writes no brand when the form is discarded', async () => {
  const services = await createTestServices();
  await openNewEditor(services);
  await addLabel('Brand', 'Homemade');

  await pressButton('Close');
  await pressSheetButton('Discard');

  expect(await listLabels(services.recordStore, 'brand')).toEqual([]);
});

it('adds several tags in one visit to the sheet', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);

  await pressButton('Add tag');
  await fillField('Search or add', 'Vintage');
  await pressButton('Add “Vintage”');
  await fillField('Search or add', 'Touring');
  await pressButton('Add “Touring”');
  await pressSheetButton('Done');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([
    { tagNames: ['Vintage', 'Touring'] },
  ]);
});

it('removes a tag through its chip', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { tagNames: ['Vintage', 'Touring'] });
  await openExistingEditor(services);

  await pressButton('Remove tag Vintage');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([
    { tagNames: ['Touring'] },
  ]);
});

describe('when a tag change arrives while the editor is open', () => {
  const openEditorThenApply = async (edit: BulkEdit) => {
    const services = await createServicesWithGuitar({ tagNames: ['Vintage'] });
    await openExistingEditor(services);
    await writeConcurrently(services, transaction =>
      applyBulkEdit(transaction, ['guitar'], edit),
    );
    return services;
  };

  it('keeps the tag that was added elsewhere', async () => {
    const services = await openEditorThenApply({
      kind: 'addTag',
      tagName: 'Touring',
    });

    await pressButton('Remove tag Vintage');
    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { tagNames: ['Touring'] },
    ]);
  });

  it('does not restore the tag that was removed elsewhere', async () => {
    const services = await openEditorThenApply({
      kind: 'removeTag',
      tagName: 'Vintage',
    });

    await pressButton('Add tag');
    await fillField('Search or add', 'Studio');
    await pressButton('Add “Studio”');
    await pressSheetButton('Done');
    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { tagNames: ['Studio'] },
    ]);
  });
});
