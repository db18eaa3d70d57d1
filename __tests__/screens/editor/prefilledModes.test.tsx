import { act, screen } from '@testing-library/react-native';

import { TabNavigator } from '@/navigation/TabNavigator';
import { getRecord } from '@/services/database/recordQueries';
import { createRecord, deleteRecords } from '@/services/database/recordWrites';
import { ensureLabel } from '@/services/repositories/labels';
import type { StackParams } from '@/types/navigation';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import {
  listSavedInstruments,
  pressButton,
  saveEditor,
} from '../../support/editorActions';
import { insertInstrument } from '../../support/insertInstrument';
import { renderApp } from '../../support/renderApp';

const openEditorRoute = async (
  services: TestServices,
  params: StackParams['InstrumentEditor'],
) => {
  const { user } = renderApp(services);
  await screen.findByRole('heading', { name: 'Collection' });
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate('InstrumentEditor', params));
  await screen.findByLabelText('Model');
  return user;
};

describe('duplicate', () => {
  const duplicateStratocaster = async user => {
    await pressButton(user, /Stratocaster/);
    await pressButton(user, 'More actions');
    await pressButton(user, 'Duplicate');
    await saveEditor(user);
  };

  it('copies the description into a second instrument', async () => {
    const services = await createTestServices();
    const fields = {
      brandName: 'Fender',
      year: 1964,
      purchasePriceCents: 80_000,
      tagNames: ['Vintage'],
    };
    await insertInstrument(services, fields);

    await duplicateStratocaster(renderApp(services).user);

    expect(await listSavedInstruments(services)).toMatchObject([
      fields,
      fields,
    ]);
  });

  it('omits the serial, the photos and the sale', async () => {
    const services = await createTestServices();
    const instrumentId = await insertInstrument(services, {
      serial: 'L23456',
      status: 'sold',
      soldPriceCents: 90_000,
      soldDate: '2026-12-01',
    });
    await services.recordStore.write(transaction =>
      createRecord(transaction, 'photo', {
        instrumentId,
        customizationId: null,
        mediaKey: 'a'.repeat(64),
        createdAt: 0,
      }),
    );
    const { user } = renderApp(services);
    await pressButton(user, 'Show 1 sold item');

    await duplicateStratocaster(user);

    const [, copy] = await listSavedInstruments(services);
    expect(copy).toMatchObject({
      serial: null,
      coverMediaKey: null,
      status: 'owned',
      soldPriceCents: null,
      soldDate: null,
    });
  });
});

describe('buy', () => {
  const openBuyEditor = async () => {
    const services = await createTestServices();
    const wishlistItemId = await services.recordStore.write(async transaction =>
      createRecord(transaction, 'wishlist_item', {
        wishlistId: await createRecord(transaction, 'wishlist', {
          name: 'Someday',
          createdAt: 0,
        }),
        typeId: 'bass',
        brandId: await ensureLabel(transaction, 'brand', 'Höfner'),
        model: '500/1',
        targetPriceCents: 180_000,
        priority: 1,
        notes: 'Left-handed',
        boughtInstrumentId: null,
        createdAt: 0,
      }),
    );
    const user = await openEditorRoute(services, {
      mode: 'buy',
      wishlistItemId,
    });
    const getItem = () =>
      getRecord(services.recordStore, 'wishlist_item', wishlistItemId);
    return { services, user, wishlistItemId, getItem };
  };

  it('takes the item, with its target as the price and today as the date', async () => {
    const { services, user } = await openBuyEditor();

    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      {
        name: 'Höfner 500/1',
        typeId: 'bass',
        purchasePriceCents: 180_000,
        purchaseDate: '2027-01-15',
        notes: 'Left-handed',
        guitarSpecs: { stringCount: 4 },
      },
    ]);
  });

  it('links the item to the new instrument', async () => {
    const { services, user, getItem } = await openBuyEditor();

    await saveEditor(user);

    const [instrument] = await listSavedInstruments(services);
    expect(await getItem()).toMatchObject({
      boughtInstrumentId: instrument.id,
    });
  });

  it('creates no instrument when the link cannot be written', async () => {
    const { services, user } = await openBuyEditor();
    await services.database.execute(
      `CREATE TRIGGER fail_link BEFORE INSERT ON wishlist_item
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );

    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await listSavedInstruments(services)).toEqual([]);
  });

  it('changes nothing when the editor is closed', async () => {
    const { services, user, getItem } = await openBuyEditor();

    await pressButton(user, 'Close');
    await screen.findByRole('heading', { name: 'Collection' });

    expect(await listSavedInstruments(services)).toEqual([]);
    expect(await getItem()).toMatchObject({ boughtInstrumentId: null });
  });

  it('still creates the instrument when the item was deleted meanwhile', async () => {
    const { services, user, wishlistItemId } = await openBuyEditor();
    await act(() =>
      services.recordStore.write(transaction =>
        deleteRecords(transaction, 'wishlist_item', [wishlistItemId]),
      ),
    );

    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { name: 'Höfner 500/1' },
    ]);
  });
});
