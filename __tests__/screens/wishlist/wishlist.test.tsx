import { screen } from '@testing-library/react-native';

import { listRecords } from '@/services/database/recordQueries';

import { createTestServices } from '../../support/app/createTestServices';
import { openTab } from '../../support/flows/navigation';
import {
  fillField,
  pressButton,
  pressRadio,
} from '../../support/flows/userActions';
import { insertInstrument } from '../../support/records/instruments';
import {
  createServicesWithItem,
  insertWishlist,
  insertWishlistItem,
} from '../../support/records/wishlists';

describe('items', () => {
  it('adds the first item without a list being created', async () => {
    await openTab(await createTestServices(), 'Wishlist');

    await pressButton('Add an item');
    await fillField('Model', 'CE-2');
    await fillField('Target price', '280');
    await pressRadio('High');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('CE-2, High priority, target $280'),
    ).toBeOnTheScreen();
  });

  it('requires a model', async () => {
    await openTab(await createTestServices(), 'Wishlist');

    await pressButton('Add item');
    await pressButton('Save');

    expect(await screen.findByText('Enter the model')).toBeOnTheScreen();
  });

  it('updates the list total after an edit', async () => {
    await openTab(await createServicesWithItem(), 'Wishlist');

    await pressButton(/^Fender Jaguar/);
    await fillField('Target price', '1500');
    await pressButton('Save');

    expect(
      await screen.findByText('1 item · $1,500 at your target price'),
    ).toBeOnTheScreen();
  });

  it('deletes an item from its editor', async () => {
    await openTab(await createServicesWithItem(), 'Wishlist');

    await pressButton(/^Fender Jaguar/);
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(
      await screen.findByText('Nothing on this list yet'),
    ).toBeOnTheScreen();
  });
});

describe('lists', () => {
  const openListWithTwoItems = async () => {
    const services = await createTestServices();
    const wishlistId = await insertWishlist(services, 'Someday');
    await insertWishlistItem(services, { wishlistId });
    await insertWishlistItem(services, { wishlistId, model: 'Mustang' });
    await openTab(services, 'Wishlist');
  };

  it('selects a new list', async () => {
    await openListWithTwoItems();

    await pressButton('New list');
    await fillField('Name', 'Studio');
    await pressButton('Create list');

    expect(await screen.findByRole('radio', { name: 'Studio' })).toBeChecked();
  });

  it('renames a list', async () => {
    await openListWithTwoItems();

    await pressButton('List options');
    await pressButton('Rename list');
    await fillField('Name', 'Next up');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Next up' })).toBeChecked();
  });

  it('gives the item count before it deletes a list', async () => {
    await openListWithTwoItems();

    await pressButton('List options');
    await pressButton('Delete list');

    expect(
      await screen.findByText('This also deletes its 2 items.'),
    ).toBeOnTheScreen();
  });

  it('restores a deleted list and its items on Undo', async () => {
    await openListWithTwoItems();
    await pressButton('List options');
    await pressButton('Delete list');
    await pressButton('Delete');
    await screen.findByText('Nothing on this list yet');

    await pressButton('Undo');

    expect(await screen.findByText('Mustang')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Someday' })).toBeChecked();
  });
});

describe('bought items', () => {
  it('acceptance 7: "Bought" opens a prefilled editor, and saving links the item to the new instrument', async () => {
    const services = await createServicesWithItem();
    await openTab(services, 'Wishlist');

    await pressButton('Bought, Fender Jaguar');
    expect(await screen.findByLabelText('Model')).toHaveDisplayValue('Jaguar');
    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('1650');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Jaguar' });

    const [instrument] = await listRecords(services.recordStore, 'instrument');
    const [item] = await listRecords(services.recordStore, 'wishlist_item');
    expect(instrument.model).toBe('Jaguar');
    expect(item.boughtInstrumentId).toBe(instrument.id);
  });

  it('opens the instrument of a bought item', async () => {
    const services = await createServicesWithItem({
      boughtInstrumentId: 'guitar',
    });
    await insertInstrument(services, {
      id: 'guitar',
      model: 'Jaguar',
      purchasePriceCents: 150_000,
    });
    await openTab(services, 'Wishlist');

    await pressButton('Jaguar, Paid $1,500');

    expect(
      await screen.findByRole('heading', { name: 'Jaguar' }),
    ).toBeOnTheScreen();
  });

  const openWithDeletedInstrument = async () =>
    openTab(
      await createServicesWithItem({ boughtInstrumentId: 'deleted' }),
      'Wishlist',
    );

  it('says that the instrument was deleted', async () => {
    await openWithDeletedInstrument();

    expect(
      await screen.findByText('Deleted from your collection'),
    ).toBeOnTheScreen();
  });

  it('reopens an item whose instrument was deleted', async () => {
    await openWithDeletedInstrument();

    await pressButton(/^Put back on the list/);

    expect(await screen.findByText('Medium priority')).toBeOnTheScreen();
  });

  it('removes a bought item from the list', async () => {
    await openWithDeletedInstrument();

    await pressButton('Remove Fender Jaguar');
    await pressButton('Remove');

    expect(
      await screen.findByText('Nothing on this list yet'),
    ).toBeOnTheScreen();
  });
});
