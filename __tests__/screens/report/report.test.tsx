import { screen, waitFor } from '@testing-library/react-native';

import type { NewInstrument } from '@/types/instruments';

import type { TestServices } from '../../support/app/createTestServices';
import { readSharedPdf } from '../../support/features/reports';
import { renderCollection } from '../../support/flows/collection';
import {
  longPressButton,
  pressButton,
  pressCheckbox,
  pressSwitch,
  selectTab,
} from '../../support/flows/userActions';

const INSTRUMENTS = [
  { model: 'Jaguar', locationName: 'Studio', purchasePriceCents: 80_000 },
  { model: 'Mustang' },
];

const openReport = async (instruments: Partial<NewInstrument>[]) => {
  const services = await renderCollection(instruments);
  await selectTab('Settings');
  await pressButton('Insurance report');
  return services;
};

const makePdf = async (services: TestServices) => {
  await pressButton('Make PDF');
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Make PDF' });
  return (await readSharedPdf(services)).lines.join('|');
};

it('reports the items of a chosen location', async () => {
  const services = await openReport(INSTRUMENTS);
  await pressButton('Location, Any');
  await pressCheckbox('Studio');
  await pressButton('Done');

  const text = await makePdf(services);

  expect(text).toMatch(/Location: Studio\|Items\|1\|.*1\. Jaguar/);
});

it('reports the items selected in Collection', async () => {
  const services = await renderCollection(INSTRUMENTS);
  await longPressButton('Mustang');
  await pressButton('Report');

  const text = await makePdf(services);

  expect(text).toMatch(/Selected items\|Items\|1\|.*1\. Mustang/);
});

it('leaves out prices on request', async () => {
  const services = await openReport(INSTRUMENTS);

  await pressSwitch(/^Leave out prices/);

  expect(await makePdf(services)).not.toContain('$');
});

it('opens the editor of an incomplete item', async () => {
  await openReport(INSTRUMENTS);

  await pressButton('Mustang, No serial, photo or value');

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
  const services = await openReport(INSTRUMENTS);
  jest
    .spyOn(services.fileStorage, 'writeBytes')
    .mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Make PDF');

  expect(await screen.findByText(/^Couldn’t make the PDF/)).toBeOnTheScreen();
});
