import { screen, userEvent } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import { openTab } from '../../support/flows/navigation';
import { pressButton, pressRadio } from '../../support/flows/userActions';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';
import { insertWishlistItem } from '../../support/records/wishlists';

const openTypeMenu = async (services: TestServices) => {
  await insertRecords(services, 'instrument_type', [
    { id: 'keytar', name: 'Keytar', category: 'keys', isGuitarLike: false },
  ]);
  await openTab(services, 'Settings');
  await pressButton('Custom types, 1');
  await pressButton(/^Keytar/);
};

const replaceType = async (services: TestServices, replacementName: string) => {
  await openTypeMenu(services);
  await pressButton('Delete');
  await pressButton('Choose a new type');
  await pressRadio(replacementName);
};

it('renames a custom type', async () => {
  await openTypeMenu(await createTestServices());

  await pressButton('Edit');
  await userEvent.paste(await screen.findByDisplayValue('Keytar'), 'Omnichord');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Omnichord, Not used' }),
  ).toBeOnTheScreen();
});

it('deletes an unused custom type', async () => {
  await openTypeMenu(await createTestServices());

  await pressButton('Delete');
  await pressButton('Delete type');

  expect(await screen.findByText('No custom types yet')).toBeOnTheScreen();
});

it('reassigns instruments before it deletes their type', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { typeId: 'keytar' });

  await replaceType(services, 'Bass');
  await screen.findByText('No custom types yet');

  expect(await listRecords(services.recordStore, 'instrument')).toMatchObject([
    { typeId: 'bass' },
  ]);
});

it('reassigns wishlist items before it deletes their type', async () => {
  const services = await createTestServices();
  await insertWishlistItem(services, { typeId: 'keytar' });

  await replaceType(services, 'Bass');
  await screen.findByText('No custom types yet');

  expect(
    await listRecords(services.recordStore, 'wishlist_item'),
  ).toMatchObject([{ typeId: 'bass' }]);
});

it('rejects a type as its own replacement', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { typeId: 'keytar' });

  await replaceType(services, 'Keytar');

  expect(
    await screen.findByText('Choose a different type to delete “Keytar”.'),
  ).toBeOnTheScreen();
});
