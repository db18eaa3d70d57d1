import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import {
  addPhoto,
  openFilledEditor,
  openNewEditor,
  saveEditor,
} from '../../support/flows/editor';
import { pressButton } from '../../support/flows/userActions';
import { listSavedInstruments } from '../../support/records/instruments';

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
    await openNewEditor(services);

    await addPhoto('Take photo');
    expect(
      await screen.findByText(
        /allow Camera for Tonecase in your system settings/,
      ),
    ).toBeOnTheScreen();

    await addPhoto('Choose from library');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('explains the denied library, and the camera still works', async () => {
    const services = await createTestServices();
    services.photoPicker.statusBySource.library = 'denied';
    await openNewEditor(services);

    await addPhoto('Choose from library');
    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();

    await addPhoto('Take photo');
    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('offers the system settings', async () => {
    const services = await createTestServices();
    services.photoPicker.statusBySource.camera = 'denied';
    await openNewEditor(services);
    await addPhoto('Take photo');

    await pressButton('Open settings');

    expect(services.photoPicker.settingsOpenCount).toBe(1);
  });
});

it('says when the device has no camera', async () => {
  const services = await createTestServices();
  services.photoPicker.statusBySource.camera = 'unavailable';
  await openNewEditor(services);

  await addPhoto('Take photo');

  expect(await screen.findByText(/^No camera is available/)).toBeOnTheScreen();
});

it('stops at 12 photos', async () => {
  const services = await createTestServices();
  services.photoPicker.librarySelectionCount = 20;
  await openNewEditor(services);
  await addPhoto('Take photo');

  await addPhoto('Choose from library');

  expect(await screen.findByLabelText('Photo 12 of 12')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo')).not.toBeOnTheScreen();
});

it('reports an unreadable image and adds the others', async () => {
  const services = await createTestServices();
  services.photoPicker.librarySelectionCount = 3;
  const resize = suspendNextResize(services);
  await openNewEditor(services);
  await addPhoto('Choose from library');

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
    await openFilledEditor(services);
    await addPhoto('Choose from library');
    return { services, resize };
  };

  it('shows the progress', async () => {
    await startPreparing();

    expect(
      await screen.findByText('Preparing photo 1 of 2…'),
    ).toBeOnTheScreen();
  });

  it('makes Save wait for them', async () => {
    const { services, resize } = await startPreparing();

    await pressButton('Save');
    await act(async () => resize.resume());
    await screen.findByRole('button', { name: 'Edit' });

    expect(await listRecords(services.recordStore, 'photo')).toHaveLength(2);
  });

  it('stops a waiting Save when the form is discarded', async () => {
    const { services, resize } = await startPreparing();
    await pressButton('Save');

    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Collection' });
    await act(async () => resize.resume());

    expect(await listSavedInstruments(services)).toEqual([]);
  });

  it('stops a waiting Save when one is unreadable', async () => {
    const { services, resize } = await startPreparing();

    await pressButton('Save');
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
    await openFilledEditor(services);
    await addPhoto('Take photo');
    await screen.findByLabelText('Photo 1 of 1');
    jest
      .spyOn(services.fileStorage, 'copyFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Save');
    await screen.findByText(/^Couldn’t save/);
    return services;
  };

  it('keeps what was typed and saves nothing', async () => {
    const services = await failSave();

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Test S');
    expect(await listSavedInstruments(services)).toEqual([]);
  });

  it('stores the photo on the next attempt', async () => {
    const services = await failSave();

    await saveEditor();

    expect(
      await services.fileStorage.listDirectory('/documents/photos'),
    ).toHaveLength(1);
  });
});
