import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import {
  addPhoto,
  listSavedInstruments,
  openFilledEditor,
  openNewEditor,
  pressButton,
  saveEditor,
} from '../../support/editorActions';

/** Holds the next resize until the test resumes it or fails it. */
const suspendNextResize = ({ imageResizer }: TestServices) => {
  const { resizeToJpeg } = imageResizer;
  const controls = { resume: () => {}, fail: () => {} };
  jest.spyOn(imageResizer, 'resizeToJpeg').mockImplementationOnce(
    (path, options) =>
      new Promise((resolve, reject) => {
        controls.resume = () => resolve(resizeToJpeg(path, options));
        controls.fail = () =>
          reject(new Error(`path "${path}" is not an image`));
      }),
  );
  return controls;
};

describe('a denied permission', () => {
  it('acceptance 12: explains the denied camera, and the library still works', async () => {
    const services = await createTestServices();
    services.photoPicker.statusBySource.camera = 'denied';
    const user = await openNewEditor(services);

    await addPhoto(user, 'Take photo');
    expect(
      await screen.findByText(
        /allow Camera for Tonecase in your system settings/,
      ),
    ).toBeOnTheScreen();

    await addPhoto(user, 'Choose from library');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('explains the denied library, and the camera still works', async () => {
    const services = await createTestServices();
    services.photoPicker.statusBySource.library = 'denied';
    const user = await openNewEditor(services);

    await addPhoto(user, 'Choose from library');
    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();

    await addPhoto(user, 'Take photo');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('offers the system settings', async () => {
    const services = await createTestServices();
    services.photoPicker.statusBySource.camera = 'denied';
    const user = await openNewEditor(services);
    await addPhoto(user, 'Take photo');

    await pressButton(user, 'Open settings');

    expect(services.photoPicker.settingsOpenCount).toBe(1);
  });
});

it('says when the device has no camera', async () => {
  const services = await createTestServices();
  services.photoPicker.statusBySource.camera = 'unavailable';
  const user = await openNewEditor(services);

  await addPhoto(user, 'Take photo');

  expect(await screen.findByText(/^No camera is available/)).toBeOnTheScreen();
});

it('stops at 12 photos', async () => {
  const services = await createTestServices();
  services.photoPicker.librarySelectionCount = 20;
  const user = await openNewEditor(services);
  await addPhoto(user, 'Take photo');

  await addPhoto(user, 'Choose from library');

  expect(await screen.findByLabelText('Photo 12 of 12')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo')).not.toBeOnTheScreen();
});

it('reports an unreadable image and adds the others', async () => {
  const services = await createTestServices();
  services.photoPicker.librarySelectionCount = 3;
  const resize = suspendNextResize(services);
  const user = await openNewEditor(services);
  await addPhoto(user, 'Choose from library');

  await act(async () => resize.fail());

  expect(
    await screen.findByText(/^Couldn’t add 1 of 3 photos/),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

describe('while photos are being prepared', () => {
  const startPreparing = async () => {
    const services = await createTestServices();
    services.photoPicker.librarySelectionCount = 2;
    const resize = suspendNextResize(services);
    const user = await openFilledEditor(services);
    await addPhoto(user, 'Choose from library');
    return { services, user, resize };
  };

  it('shows the progress', async () => {
    await startPreparing();

    expect(
      await screen.findByText('Preparing photo 1 of 2…'),
    ).toBeOnTheScreen();
  });

  it('makes Save wait for them', async () => {
    const { services, user, resize } = await startPreparing();

    await pressButton(user, 'Save');
    await act(async () => resize.resume());
    await screen.findByRole('button', { name: 'Edit' });

    expect(await listRecords(services.recordStore, 'photo')).toHaveLength(2);
  });

  it('stops a waiting Save when the form is discarded', async () => {
    const { services, user, resize } = await startPreparing();
    await pressButton(user, 'Save');

    await pressButton(user, 'Close');
    await pressButton(user, 'Discard');
    await screen.findByRole('heading', { name: 'Collection' });
    await act(async () => resize.resume());

    expect(await listSavedInstruments(services)).toEqual([]);
  });

  it('stops a waiting Save when one is unreadable', async () => {
    const { services, user, resize } = await startPreparing();

    await pressButton(user, 'Save');
    await act(async () => resize.fail());

    expect(
      await screen.findByText(/^Couldn’t add 1 of 2 photos/),
    ).toBeOnTheScreen();
    expect(await listSavedInstruments(services)).toEqual([]);
  });
});

describe('after a failed file write', () => {
  const failSave = async () => {
    const services = await createTestServices();
    const user = await openFilledEditor(services);
    await addPhoto(user, 'Take photo');
    await screen.findByLabelText('Photo 1 of 1');
    jest
      .spyOn(services.fileStorage, 'copyFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(user, 'Save');
    await screen.findByText(/^Couldn’t save/);
    return { services, user };
  };

  it('keeps what was typed and saves nothing', async () => {
    const { services } = await failSave();

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Test S');
    expect(await listSavedInstruments(services)).toEqual([]);
  });

  it('stores the photo on the next attempt', async () => {
    const { services, user } = await failSave();

    await saveEditor(user);

    expect(
      await services.fileStorage.listDirectory('/documents/photos'),
    ).toHaveLength(1);
  });
});
