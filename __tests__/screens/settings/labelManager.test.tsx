import { screen, userEvent } from '@testing-library/react-native';

import { getInstrumentSummary } from '@/services/repositories/instrumentSummaries';
import { listLabels } from '@/services/repositories/labels';

import { createTestServices } from '../../support/app/createTestServices';
import { openTab } from '../../support/flows/navigation';
import { fillField, pressButton } from '../../support/flows/userActions';
import { insertRecords } from '../../support/records/insertRecords';
import { insertInstrument } from '../../support/records/instruments';
import { insertWishlistItem } from '../../support/records/wishlists';

it('counts owned, sold and wishlist items as uses of a brand', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [{ id: 'fender', name: 'Fender' }]);
  await insertInstrument(services, { brandName: 'Fender' });
  await insertInstrument(services, { brandName: 'Fender', status: 'sold' });
  await insertWishlistItem(services, { brandId: 'fender' });
  await openTab(services, 'Settings');

  await pressButton('Brands, 1');

  expect(
    await screen.findByText('2 items and 1 wishlist item'),
  ).toBeOnTheScreen();
});

it('adds the first location', async () => {
  await openTab(await createTestServices(), 'Settings');
  await pressButton('Locations, 0');

  await pressButton('Add a location');
  await fillField('Name', ' Studio ');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Studio, Not used' }),
  ).toBeOnTheScreen();
});

it('rejects a name that differs from another only in case', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { tagNames: ['Vintage'] });
  await openTab(services, 'Settings');
  await pressButton('Tags, 1');

  await pressButton('Add tag');
  await fillField('Name', 'VINTAGE');
  await pressButton('Save');

  expect(await screen.findByText('“VINTAGE” already exists')).toBeOnTheScreen();
});

it('renames brands with equal names as one', async () => {
  const services = await createTestServices();
  await insertRecords(services, 'brand', [
    { id: 'a', name: 'Fendr' },
    { id: 'b', name: 'fendr' },
  ]);
  await openTab(services, 'Settings');
  await pressButton('Brands, 1');

  await pressButton('Fendr, Not used');
  await pressButton('Rename');
  await userEvent.paste(await screen.findByDisplayValue('Fendr'), 'Fender');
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
  await openTab(services, 'Settings');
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
  await openTab(services, 'Settings');
  await pressButton('Tags, 1');

  await pressButton('Vintage, Not used');
  await pressButton('Delete');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

describe('deleting a brand in use', () => {
  const requestDeletion = async () => {
    const services = await createTestServices();
    const id = await insertInstrument(services, { brandName: 'Fender' });
    await openTab(services, 'Settings');
    await pressButton('Brands, 1');
    await pressButton('Fender, 1 item');
    await pressButton('Delete');
    return { services, id };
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
    const { services, id } = await requestDeletion();

    await pressButton('Delete brand');
    await screen.findByText('No brands yet');

    expect(await getInstrumentSummary(services.recordStore, id)).toMatchObject({
      brandName: null,
    });
  });

  it('restores the references on Undo', async () => {
    await requestDeletion();
    await pressButton('Delete brand');
    await screen.findByText('No brands yet');

    await pressButton('Undo');

    expect(
      await screen.findByRole('button', { name: 'Fender, 1 item' }),
    ).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const { services } = await requestDeletion();
    services.database.failNextWrite();

    await pressButton('Delete brand');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
