import { screen } from '@testing-library/react-native';

import { updateRecord } from '@/services/database/recordWrites';

import { writeConcurrently } from '../../support/app/renderApp';
import { openDetail } from '../../support/flows/navigation';
import { fillField, pressButton } from '../../support/flows/userActions';
import { insertMod } from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';

const addModWithPhoto = async () => {
  const services = await createServicesWithGuitar();
  await openDetail(services, 'Mods');
  await pressButton('Add mod');
  await fillField('Title', 'Refret');
  await pressButton(/^Add (a )?photo/);
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: /^Photo/ });
  await pressButton('Save');
  await screen.findByRole('button', { name: 'View photo of Refret' });
};

describe('the Mods tab', () => {
  it('adds the cost of a new mod to the total spent', async () => {
    const services = await createServicesWithGuitar();
    await insertMod(services, { costCents: 35_000 });
    await insertMod(services, { costCents: null });
    await openDetail(services, 'Mods');

    await pressButton('Add mod');
    await fillField('Title', 'Locking tuners');
    await fillField('Cost', '64.90');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Total spent, $414.90'),
    ).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await openDetail(await createServicesWithGuitar(), 'Mods');

    await pressButton('Add mod');
    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  it('keeps a field that synced in while the editor was open', async () => {
    const services = await createServicesWithGuitar();
    const modId = await insertMod(services);
    await openDetail(services, 'Mods');
    await pressButton(/^Refret/);
    await fillField('Title', 'Stainless refret');

    await writeConcurrently(services, transaction =>
      updateRecord(transaction, 'customization', modId, {
        costCents: 50_000,
      }),
    );
    await pressButton('Save');

    expect(await screen.findByText('Stainless refret')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total spent, $500')).toBeOnTheScreen();
  });

  it('keeps the photo of a mod out of the carousel', async () => {
    await addModWithPhoto();

    expect(screen.queryByLabelText('View photo 1 of 1')).not.toBeOnTheScreen();
  });

  it('deletes a mod that has a photo', async () => {
    await addModWithPhoto();

    await pressButton(/^Refret/);
    await pressButton('Delete mod');
    await pressButton('Delete');

    expect(await screen.findByText('No mods yet')).toBeOnTheScreen();
  });

  it('restores a deleted mod and its photo on Undo', async () => {
    await addModWithPhoto();
    await pressButton(/^Refret/);
    await pressButton('Delete mod');
    await pressButton('Delete');
    await screen.findByText('No mods yet');

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'View photo of Refret' }),
    ).toBeOnTheScreen();
  });
});
