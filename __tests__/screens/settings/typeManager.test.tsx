import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { insertRecords } from '../../support/insertRecords';
import { insertWishlistReference, openSettings } from '../../support/settings';

const openTypeMenu = async (services: TestServices) => {
  await insertRecords(services, 'instrument_type', [
    { id: 'keytar', name: 'Keytar', category: 'keys', isGuitarLike: false },
  ]);
  const settings = await openSettings(services);
  await settings.pressButton('Custom types, 1');
  await settings.pressButton(/^Keytar/);
  return settings;
};

const replaceType = async (services: TestServices, replacementName: string) => {
  const { user, pressButton } = await openTypeMenu(services);
  await pressButton('Delete');
  await pressButton('Choose a new type');
  await user.press(await screen.findByRole('radio', { name: replacementName }));
};

it('renames a custom type', async () => {
  const { user, pressButton } = await openTypeMenu(await createTestServices());

  await pressButton('Edit');
  await user.paste(await screen.findByDisplayValue('Keytar'), 'Omnichord');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Omnichord, Not used' }),
  ).toBeOnTheScreen();
});

it('deletes an unused custom type', async () => {
  const { pressButton } = await openTypeMenu(await createTestServices());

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
  await insertWishlistReference(services, { typeId: 'keytar' });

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
