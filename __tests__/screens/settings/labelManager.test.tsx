import { screen } from '@testing-library/react-native';

import { getInstrumentSummary } from '@/services/repositories/instrumentSummaries';
import { listLabels } from '@/services/repositories/labels';

import { createTestServices } from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { insertRecords } from '../../support/insertRecords';
import { insertWishlistReference, openSettings } from '../../support/settings';

it('counts owned, sold and wishlist items as uses of a brand', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [{ id: 'fender', name: 'Fender' }]);
  await insertInstrument(services, { brandName: 'Fender' });
  await insertInstrument(services, { brandName: 'Fender', status: 'sold' });
  await insertWishlistReference(services, { brandId: 'fender' });
  const { pressButton } = await openSettings(services);

  await pressButton('Brands, 1');

  expect(
    await screen.findByText('2 items and 1 wishlist item'),
  ).toBeOnTheScreen();
});

it('adds the first location', async () => {
  const { user, pressButton } = await openSettings(await createTestServices());
  await pressButton('Locations, 0');

  await pressButton('Add a location');
  await user.paste(await screen.findByLabelText('Name'), ' Studio ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Studio, Not used' }),
  ).toBeOnTheScreen();
});

it('rejects a name that differs from another only in case', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { tagNames: ['Vintage'] });
  const { user, pressButton } = await openSettings(services);
  await pressButton('Tags, 1');

  await pressButton('Add tag');
  await user.paste(await screen.findByLabelText('Name'), 'VINTAGE');
  await pressButton('Save');

  expect(await screen.findByText('“VINTAGE” already exists')).toBeOnTheScreen();
});

it('renames brands with equal names as one', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [
    { id: 'a', name: 'Fendr' },
    { id: 'b', name: 'fendr' },
  ]);
  const { user, pressButton } = await openSettings(services);
  await pressButton('Brands, 1');

  await pressButton('Fendr, Not used');
  await pressButton('Rename');
  await user.paste(await screen.findByDisplayValue('Fendr'), 'Fender');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Fender, Not used' });

  expect(await listLabels(services.recordStore, 'brand')).toEqual([
    { id: 'a', ids: ['a', 'b'], name: 'Fender' },
  ]);
});

it('shows a tag’s sold items in the Collection', async () => {
  const services = await createTestServices();
  await insertInstrument(services, {
    model: 'Jazzmaster',
    tagNames: ['Vintage'],
    status: 'sold',
  });
  const { pressButton } = await openSettings(services);
  await pressButton('Tags, 1');

  await pressButton('Vintage, 1 item');
  await pressButton('Show in Collection');

  expect(
    await screen.findByRole('button', { name: /^Jazzmaster/ }),
  ).toBeOnTheScreen();
});

it('deletes an unused tag without a confirmation', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'tag', [{ id: 'a', name: 'Vintage' }]);
  const { pressButton } = await openSettings(services);
  await pressButton('Tags, 1');

  await pressButton('Vintage, Not used');
  await pressButton('Delete');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

describe('deleting a brand in use', () => {
  const requestDeletion = async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { brandName: 'Fender' });
    const { pressButton } = await openSettings(services);
    await pressButton('Brands, 1');
    await pressButton('Fender, 1 item');
    await pressButton('Delete');
    return { services, id, pressButton };
  };

  it('names the consequence first', async () => {
    await requestDeletion();

    expect(
      await screen.findByText(
        'This brand will be removed from 1 item. Your gear stays.',
      ),
    ).toBeOnTheScreen();
  });

  it('clears the instrument’s brand', async () => {
    const { services, id, pressButton } = await requestDeletion();

    await pressButton('Delete brand');
    await screen.findByText('No brands yet');

    expect(await getInstrumentSummary(services.recordStore, id)).toMatchObject({
      brandName: null,
    });
  });

  it('restores the references on Undo', async () => {
    const { pressButton } = await requestDeletion();
    await pressButton('Delete brand');
    await screen.findByText('No brands yet');

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Fender, 1 item' }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { services, pressButton } = await requestDeletion();
    services.database.failNextWrite();

    await pressButton('Delete brand');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
