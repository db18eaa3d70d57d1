import { screen } from '@testing-library/react-native';

import type { TestServices } from '../../support/app/createTestServices';
import { swipeToPage } from '../../support/app/TestPager';
import { createSignedInDevice } from '../../support/features/syncDevices';
import { openDetail } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import { insertRecords } from '../../support/records/insertRecords';
import {
  createServicesWithGuitar,
  insertInstrument,
} from '../../support/records/instruments';

const insertPhotos = async (services: TestServices) => {
  const photos = ['a', 'b', 'c'].map((id, createdAt) => ({
    id,
    instrumentId: 'guitar',
    customizationId: null,
    mediaKey: id.repeat(64),
    createdAt,
  }));
  await insertRecords(services, 'photo', photos);
};

const openViewerAtSecondPhoto = async () => {
  const services = await createServicesWithGuitar();
  await insertPhotos(services);
  await openDetail(services);
  await screen.findByRole('button', { name: 'View photo 1 of 3' });
  await swipeToPage(1);
  await pressButton('View photo 2 of 3');
};

describe('the full-screen photo view', () => {
  it('opens at the photo that the carousel shows', async () => {
    await openViewerAtSecondPhoto();

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  it('stops at the last photo', async () => {
    await openViewerAtSecondPhoto();

    await pressButton('Next photo');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  it('resets the zoom on another photo', async () => {
    await openViewerAtSecondPhoto();
    await pressButton('Zoom in');
    await screen.findByRole('button', { name: 'Zoom out' });

    await pressButton('Previous photo');

    expect(
      await screen.findByRole('button', { name: 'Zoom in' }),
    ).toBeOnTheScreen();
  });
});

describe('the carousel', () => {
  it('offers a retry for a photo whose upload failed', async () => {
    const services = await createSignedInDevice();
    await insertInstrument(services, { id: 'guitar' });
    await insertPhotos(services);
    await services.database.execute(
      "UPDATE media_upload SET upload_state = 'failed'",
    );

    await openDetail(services);

    expect(
      await screen.findByRole('button', { name: 'Photo not synced — retry' }),
    ).toBeOnTheScreen();
  });
});
