import { screen, type userEvent } from '@testing-library/react-native';

import type { NewInstrument } from '@/types/instruments';

import { createTestServices, type TestServices } from './createTestServices';
import { insertInstrument } from './insertInstrument';
import { renderApp } from './renderApp';

type User = ReturnType<typeof userEvent.setup>;

/** Returns services that hold one instrument, a Stratocaster with the id `guitar`. */
export const createServicesWithGuitar = async (
  overrides: Partial<NewInstrument> = {},
) => {
  const services = await createTestServices();
  await insertInstrument(services, { id: 'guitar', ...overrides });
  return services;
};

export const createDriver = (user: User) => ({
  pressButton: async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name })),
  pressRadio: async (name: string | RegExp) =>
    user.press(await screen.findByRole('radio', { name })),
  selectTab: async (name: string) =>
    user.press(await screen.findByRole('tab', { name })),
  fillField: async (label: string, text: string) =>
    user.paste(await screen.findByLabelText(label), text),
});

/** Starts the app and opens the Stratocaster from the collection. */
export const openDetail = async (services: TestServices, tabName = 'Specs') => {
  const driver = createDriver(renderApp(services).user);
  await driver.pressButton(/^Stratocaster/);
  await driver.selectTab(tabName);
  return driver;
};
