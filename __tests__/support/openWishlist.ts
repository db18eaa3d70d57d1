import { createTestServices, type TestServices } from './createTestServices';
import { insertWishlistItem, type ItemOverrides } from './insertWishlist';
import { createDriver } from './openDetail';
import { renderApp } from './renderApp';

export const createServicesWithItem = async (overrides: ItemOverrides = {}) => {
  const services = await createTestServices();
  await insertWishlistItem(services, overrides);
  return services;
};

/** Starts the app on the Wishlist tab. */
export const openWishlist = async (services: TestServices) => {
  const driver = createDriver(renderApp(services).user);
  await driver.selectTab('Wishlist');
  return driver;
};
