import { screen, waitFor } from '@testing-library/react-native';

import type { NewInstrument } from '@/types/instruments';

import { createTestServices } from './createTestServices';
import { insertInstruments } from './insertInstruments';
import { renderApp } from './renderApp';

type User = ReturnType<typeof renderApp>['user'];

/** Starts the app on `instruments`, and waits until the Collection tab has loaded. */
export const renderCollection = async (
  instruments: Partial<NewInstrument>[],
) => {
  const services = await createTestServices();
  await insertInstruments(services, instruments);
  const { user } = renderApp(services);
  await screen.findByRole('searchbox');
  return { services, user };
};

export const pressButton = async (user: User, name: string | RegExp) =>
  user.press(await screen.findByRole('button', { name, disabled: false }));

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
const getCellIndex = (element: ReturnType<typeof screen.getByText>): number =>
  element.props.index ?? (element.parent ? getCellIndex(element.parent) : -1);

/** Waits until the texts that match `pattern` are exactly `expectedModels`, in order. */
export const expectModels = (pattern: RegExp, expectedModels: string[]) =>
  waitFor(() => {
    const models = screen
      .queryAllByText(pattern)
      .sort((first, second) => getCellIndex(first) - getCellIndex(second))
      .map(text => text.props.children);
    expect(models).toEqual(expectedModels);
  });
