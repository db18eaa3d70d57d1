import { screen, waitFor } from '@testing-library/react-native';

import { insertMissingReport } from '../../support/insertCustody';
import { createServicesWithGuitar, openDetail } from '../../support/openDetail';

const requestJapaneseFlyer = async () => {
  const services = await createServicesWithGuitar();
  await insertMissingReport(services, { lastSeenLocation: '東京' });
  const { pressButton } = await openDetail(services);
  await pressButton('Share flyer');
  return { sharedFiles: services.shareSheet.sharedFiles, pressButton };
};

it('names unprintable characters before sharing the flyer', async () => {
  const { sharedFiles } = await requestJapaneseFlyer();

  expect(await screen.findByText(/have these: 東 京$/)).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

it('shares the flyer once the user accepts the boxes', async () => {
  const { sharedFiles, pressButton } = await requestJapaneseFlyer();

  await pressButton('Share anyway');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
});
