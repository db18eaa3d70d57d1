import { screen, waitFor } from '@testing-library/react-native';

import { openDetail } from '../../support/flows/navigation';
import {
  fillField,
  pressButton,
  pressRadio,
} from '../../support/flows/userActions';
import { insertMissingReport } from '../../support/records/custody';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openStolenGuitar = async () => {
  const services = await createServicesWithGuitar();
  await insertMissingReport(services);
  await openDetail(services);
  return services;
};

it('reports an instrument stolen, with a place and a police reference', async () => {
  await openDetail(await createServicesWithGuitar());

  await pressButton('More actions');
  await pressButton('Report lost or stolen');
  await pressRadio('Stolen');
  await fillField('Last seen at', 'Leeds');
  await fillField('Police reference', 'CR-7');
  await pressButton('Save');

  expect(
    await screen.findByLabelText(
      'Stolen · Leeds, Since Jan 15, 2027 Police reference CR-7',
    ),
  ).toBeOnTheScreen();
});

it('moves a recovered report to the history until Undo', async () => {
  await openStolenGuitar();

  await pressButton('More actions');
  await pressButton('Mark recovered');
  expect(
    await screen.findByText('Dec 20, 2026 – Jan 15, 2027'),
  ).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByText('Since Dec 20, 2026')).toBeOnTheScreen();
});

it('adds a police reference to an existing report', async () => {
  await openStolenGuitar();

  await pressButton(/^Stolen/);
  await fillField('Police reference', 'CR-7');
  await pressButton('Save');

  expect(await screen.findByText(/Police reference CR-7/)).toBeOnTheScreen();
});

it('removes the Missing badge when the report is deleted', async () => {
  await openStolenGuitar();

  await pressButton(/^Stolen/);
  await pressButton('Delete report');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'More actions' });

  await waitFor(() => expect(screen.queryAllByText('Missing').length).toBe(0));
});

it('shares the flyer as a PDF', async () => {
  const services = await openStolenGuitar();

  await pressButton('Share flyer');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(services.shareSheet.sharedFiles[0].mimeType).toBe('application/pdf');
});

it('says when the flyer cannot be shared', async () => {
  const services = await openStolenGuitar();
  jest
    .spyOn(services.shareSheet, 'shareFile')
    .mockRejectedValue(new Error('shareFile failed'));

  await pressButton('Share flyer');

  expect(
    await screen.findByText('Couldn’t make the flyer. Try again.'),
  ).toBeOnTheScreen();
});
