import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';
import { updateRecord } from '@/services/database/recordWrites';

import { insertMod } from '../../support/insertHistory';
import { createServicesWithGuitar, openDetail } from '../../support/openDetail';

const addModWithPhoto = async () => {
  const services = await createServicesWithGuitar();
  const driver = await openDetail(services, 'Mods');
  await driver.pressButton('Add mod');
  await driver.fillField('Title', 'Refret');
  await driver.pressButton(/^Add (a )?photo/);
  await driver.pressButton('Choose from library');
  await screen.findByRole('button', { name: /^Photo/ });
  await driver.pressButton('Save');
  await screen.findByRole('button', { name: 'View photo of Refret' });
  return { services, ...driver };
};

describe('the Mods tab', () => {
  it('adds the cost of a new mod to the total spent', async () => {
    const services = await createServicesWithGuitar();
    await insertMod(services, { costCents: 35_000 });
    await insertMod(services, { costCents: null });
    const { pressButton, fillField } = await openDetail(services, 'Mods');

    await pressButton('Add mod');
    await fillField('Title', 'Locking tuners');
    await fillField('Cost', '64.90');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Total spent, $414.90'),
    ).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    const { pressButton } = await openDetail(
      await createServicesWithGuitar(),
      'Mods',
    );

    await pressButton('Add mod');
    await pressButton('Save');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  it('keeps a field that synced in while the editor was open', async () => {
    const services = await createServicesWithGuitar();
    const modId = await insertMod(services);
    const { pressButton, fillField } = await openDetail(services, 'Mods');
    await pressButton(/^Refret/);
    await fillField('Title', 'Stainless refret');

    await act(() =>
      services.recordStore.write(transaction =>
        updateRecord(transaction, 'customization', modId, {
          costCents: 50_000,
        }),
      ),
    );
    await pressButton('Save');

    expect(await screen.findByText('Stainless refret')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total spent, $500')).toBeOnTheScreen();
  });

  it('keeps the photo of a mod out of the carousel', async () => {
    await addModWithPhoto();

    expect(screen.queryByLabelText('View photo 1 of 1')).not.toBeOnTheScreen();
  });

  it('deletes the photo with its mod', async () => {
    const { services, pressButton } = await addModWithPhoto();

    await pressButton(/^Refret/);
    await pressButton('Delete mod');
    await pressButton('Delete');

    expect(await screen.findByText('No mods yet')).toBeOnTheScreen();
    expect(await listRecords(services.recordStore, 'photo')).toEqual([]);
  });

  it('restores a deleted mod and its photo on Undo', async () => {
    const { pressButton } = await addModWithPhoto();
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
