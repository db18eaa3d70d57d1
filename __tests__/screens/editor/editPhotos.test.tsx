import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPhotoDraft } from '@/services/files/photoFiles';
import {
  listPhotosByInstrument,
  savePhotos,
} from '@/services/repositories/photos';
import { PermissionDeniedError } from '@/types/errors';

import { writeTemporaryFile } from '../../../dev/fakes/writeTemporaryFile';
import { createTestServices } from '../../support/app/createTestServices';
import {
  addPhoto,
  openExistingEditor,
  openNewEditor,
  pressSheetButton,
  saveEditor,
} from '../../support/flows/editor';
import { pressButton } from '../../support/flows/userActions';
import { insertInstrument } from '../../support/records/instruments';

const openEditorWithThreePhotos = async () => {
  const services = await createTestServices();
  const { fileStorage, recordStore } = services;
  const instrumentId = await insertInstrument(services);
  const drafts = await Promise.all(
    [1, 2, 3].map(async byte =>
      createPhotoDraft(
        services,
        await writeTemporaryFile(fileStorage, 'photo.jpg', Uint8Array.of(byte)),
      ),
    ),
  );
  await recordStore.write(transaction =>
    savePhotos(transaction, fileStorage, {
      instrumentId,
      customizationId: null,
      initialIds: [],
      drafts,
    }),
  );
  await openExistingEditor(services);

  /** Names each saved photo by its initial position, or "new". */
  const saveAndListPhotos = async () => {
    await saveEditor();
    const photos = await listPhotosByInstrument(recordStore, [instrumentId]);
    const mediaKeys = drafts.map(draft => draft.mediaKey);
    return photos
      .get(instrumentId)
      ?.map(
        photo =>
          ['first', 'second', 'third'][mediaKeys.indexOf(photo.mediaKey)] ??
          'new',
      );
  };
  return { services, saveAndListPhotos };
};

it('moves a photo to the front with "Make cover"', async () => {
  const { saveAndListPhotos } = await openEditorWithThreePhotos();

  await pressButton('Photo 3 of 3');
  await pressSheetButton('Make cover');

  expect(await saveAndListPhotos()).toEqual(['third', 'first', 'second']);
});

it('reorders photos through the screen reader action', async () => {
  const { saveAndListPhotos } = await openEditorWithThreePhotos();

  await fireEventAsync(
    screen.getByLabelText('Photo 3 of 3'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveUp' } },
  );

  expect(await saveAndListPhotos()).toEqual(['first', 'third', 'second']);
});

it('removes a photo', async () => {
  const { saveAndListPhotos } = await openEditorWithThreePhotos();

  await pressButton('Photo 2 of 3');
  await pressSheetButton('Remove photo');

  expect(await saveAndListPhotos()).toEqual(['first', 'third']);
});

describe('cropping', () => {
  it('replaces the photo at the same index', async () => {
    const { saveAndListPhotos } = await openEditorWithThreePhotos();

    await pressButton('Photo 2 of 3');
    await pressSheetButton('Crop');

    expect(await saveAndListPhotos()).toEqual(['first', 'new', 'third']);
  });

  it('keeps the photo when it is cancelled', async () => {
    const { services, saveAndListPhotos } = await openEditorWithThreePhotos();
    services.photoPicker.isCropCancelled = true;

    await pressButton('Photo 2 of 3');
    await pressSheetButton('Crop');

    expect(await saveAndListPhotos()).toEqual(['first', 'second', 'third']);
  });

  it('explains how to allow storage access', async () => {
    const { services } = await openEditorWithThreePhotos();
    services.photoPicker.cropPhoto = () =>
      Promise.reject(new PermissionDeniedError('WRITE_EXTERNAL_STORAGE'));

    await pressButton('Photo 2 of 3');
    await pressSheetButton('Crop');

    expect(
      await screen.findByText(/allow Storage for Tonecase/),
    ).toBeOnTheScreen();
  });

  it('explains that a photo has not been downloaded', async () => {
    const { services } = await openEditorWithThreePhotos();
    await services.fileStorage.deletePath('/documents/photos');

    await pressButton('Photo 2 of 3');
    await pressSheetButton('Crop');

    expect(
      await screen.findByText(/Crop it once it has synced/),
    ).toBeOnTheScreen();
  });

  it('is offered after a camera shot', async () => {
    const services = await createTestServices();
    const cropPhoto = jest.spyOn(services.photoPicker, 'cropPhoto');
    await openNewEditor(services);
    await addPhoto('Take photo');

    await pressButton('Crop new photo');

    expect(cropPhoto).toHaveBeenCalledTimes(1);
  });
});
