import { screen } from '@testing-library/react-native';

import type { RecordData } from '@/types/records';

import { pressButton } from './collection';
import type { TestServices } from './createTestServices';
import { insertRecords } from './insertRecords';
import { renderApp } from './renderApp';

/** Starts the app on the Settings tab. */
export const openSettings = async (services: TestServices) => {
  const { user } = renderApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  return {
    user,
    pressButton: (name: string | RegExp) => pressButton(user, name),
  };
};

export const insertWishlistReference = async (
  services: TestServices,
  reference: Partial<Pick<RecordData<'wishlist_item'>, 'brandId' | 'typeId'>>,
) => {
  await insertRecords(services, 'wishlist', [
    { id: 'someday', name: 'Someday', createdAt: 0 },
  ]);
  await insertRecords(services, 'wishlist_item', [
    {
      id: 'wishlist-item',
      wishlistId: 'someday',
      typeId: null,
      brandId: null,
      model: 'Jazzmaster',
      targetPriceCents: null,
      priority: 2,
      notes: '',
      boughtInstrumentId: null,
      createdAt: 0,
      ...reference,
    },
  ]);
};
