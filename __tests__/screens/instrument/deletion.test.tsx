import { screen } from '@testing-library/react-native';

import type { TestServices } from '../../support/app/createTestServices';
import { openDetail } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';
import { insertRecords } from '../../support/records/insertRecords';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openConfirmation = async (services: TestServices) => {
  await openDetail(services);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete Stratocaster?');
};

describe('deleting an instrument', () => {
  it('gives the count of song presets that use it', async () => {
    const services = await createServicesWithGuitar();
    const presets = ['guitar', 'guitar', 'bass'].map((instrumentId, index) => ({
      id: `preset-${index}`,
      showId: null,
      songTitle: 'Low Tide',
      instrumentId,
      tuningId: null,
      capo: 0,
      ampSettings: [],
      effects: [],
      createdAt: 1,
    }));
    await insertRecords(services, 'song_preset', presets);

    await openConfirmation(services);

    expect(screen.getByText(/2 song presets/)).toBeOnTheScreen();
  });

  it('returns to the collection without it', async () => {
    await openConfirmation(await createServicesWithGuitar());

    await pressButton('Delete');

    expect(
      await screen.findByRole('button', { name: 'Add your first instrument' }),
    ).toBeOnTheScreen();
  });

  it('restores it on Undo', async () => {
    await openConfirmation(await createServicesWithGuitar());
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Add your first instrument' });

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: /^Stratocaster/ }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await createServicesWithGuitar();
    await openConfirmation(services);
    services.database.failNextWrite();

    await pressButton('Delete');

    expect(
      await screen.findByText('Couldn’t delete. Try again.'),
    ).toBeOnTheScreen();
  });
});
