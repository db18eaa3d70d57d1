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

/** Waits until the list shows exactly `expectedModels`, in order, among those that match `pattern`. */
export const expectModels = (pattern: RegExp, expectedModels: string[]) =>
  waitFor(() =>
    expect(
      screen.queryAllByText(pattern).map(text => text.props.children),
    ).toEqual(expectedModels),
  );
