import { screen, waitFor } from '@testing-library/react-native';

import type { NewInstrument } from '@/types/instruments';

import { pressButton, renderCollection } from '../../support/collection';
import type { TestServices } from '../../support/createTestServices';
import { readSharedPdf } from '../../support/reports';

type User = Parameters<typeof pressButton>[0];

const INSTRUMENTS = [
  { model: 'Jaguar', locationName: 'Studio', purchasePriceCents: 80_000 },
  { model: 'Mustang' },
];

const openReport = async (instruments: Partial<NewInstrument>[]) => {
  const { services, user } = await renderCollection(instruments);
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(user, 'Insurance report');
  return { services, user };
};

const makePdf = async (services: TestServices, user: User) => {
  await pressButton(user, 'Make PDF');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Make PDF' });
  return (await readSharedPdf(services)).lines.join('|');
};

it('reports the items of a chosen location', async () => {
  const { services, user } = await openReport(INSTRUMENTS);
  await pressButton(user, 'Location, Any');
  await user.press(await screen.findByRole('checkbox', { name: 'Studio' }));
  await pressButton(user, 'Done');

  const text = await makePdf(services, user);

  expect(text).toMatch(/Location: Studio\|Items\|1\|.*1\. Jaguar/);
});

it('reports the items selected in Collection', async () => {
  const { services, user } = await renderCollection(INSTRUMENTS);
  await user.longPress(await screen.findByRole('button', { name: 'Mustang' }));
  await pressButton(user, 'Report');

  const text = await makePdf(services, user);

  expect(text).toMatch(/Selected items\|Items\|1\|.*1\. Mustang/);
});

it('leaves out prices on request', async () => {
  const { services, user } = await openReport(INSTRUMENTS);

  await user.press(
    await screen.findByRole('switch', { name: /^Leave out prices/ }),
  );

  expect(await makePdf(services, user)).not.toContain('$');
});

it('opens the editor of an incomplete item', async () => {
  const { user } = await openReport(INSTRUMENTS);

  await pressButton(user, 'Mustang, No serial, photo or value');

  expect(await screen.findByDisplayValue('Mustang')).toBeOnTheScreen();
});

it('names the characters that will print as boxes', async () => {
  await openReport([{ model: 'B♭ 琴' }]);

  expect(
    await screen.findByText(/doesn’t have these: ♭ 琴$/),
  ).toBeOnTheScreen();
});

it('says that a report of 301 items is a table', async () => {
  await openReport(Array(301).fill({}));

  expect(await screen.findByText('A table without photos')).toBeOnTheScreen();
});

it('shows a failure to write the PDF', async () => {
  const { services, user } = await openReport(INSTRUMENTS);
  jest
    .spyOn(services.fileStorage, 'writeBytes')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton(user, 'Make PDF');

  expect(await screen.findByText(/^Couldn’t make the PDF/)).toBeOnTheScreen();
});
