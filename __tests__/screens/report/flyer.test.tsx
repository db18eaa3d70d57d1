import { screen, waitFor } from '@testing-library/react-native';

import { openDetail } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import { insertMissingReport } from '../../support/records/custody';
import { createServicesWithGuitar } from '../../support/records/instruments';

const requestJapaneseFlyer = async () => {
  const services = await createServicesWithGuitar();
  await insertMissingReport(services, { lastSeenLocation: '東京' });
  await openDetail(services);
  await pressButton('Share flyer');
  return services.shareSheet.sharedFiles;
};

it('names unprintable characters before sharing the flyer', async () => {
  const sharedFiles = await requestJapaneseFlyer();

  expect(await screen.findByText(/have these: 東 京$/)).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

it('shares the flyer once the user accepts the boxes', async () => {
  const sharedFiles = await requestJapaneseFlyer();

  await pressButton('Share anyway');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
});
