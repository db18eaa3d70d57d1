import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Show, SongFields } from '@/types/shows';

import { pressButton } from './collection';
import type { TestServices } from './createTestServices';
import { createShowServices, insertShow } from './insertShow';
import { renderApp } from './renderApp';

type User = ReturnType<typeof renderApp>['user'];

export const pressTab = async (user: User, name: string | RegExp) =>
  user.press(await screen.findByRole('tab', { name }));

export const pressRadio = async (user: User, name: string | RegExp) =>
  user.press(await screen.findByRole('radio', { name }));

/** Opens "Winter tour", the default title of `insertShow`, from any tab. */
export const openShow = async (user: User) => {
  await pressTab(user, 'Shows');
  await pressButton(user, /^Winter tour/);
  await screen.findByRole('button', { name: 'More actions' });
};

export const renderShowsTab = async (services: TestServices) => {
  const { user } = renderApp(services);
  await pressTab(user, 'Shows');
  return user;
};

/** Starts the app, and opens a show that has `songs`. */
export const renderShow = async (
  songs: Partial<SongFields>[] = [],
  overrides: Partial<Show> = {},
) => {
  const services = await createShowServices();
  const showId = await insertShow(services, overrides, songs);
  const { user } = renderApp(services);
  await openShow(user);
  return { services, showId, user };
};

export const chooseShowAction = async (user: User, name: string) => {
  await pressButton(user, 'More actions');
  await pressButton(user, name);
};

export const moveRowUp = (itemName: string) =>
  fireEventAsync(
    screen.getByLabelText(`Reorder ${itemName}`),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveUp' } },
  );

/** Waits until the setlist's rows have exactly `expectedLabels`, in order. */
export const expectSetlist = (expectedLabels: string[]) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/^\d+\. /)
        .map(row => row.props.accessibilityLabel),
    ).toEqual(expectedLabels),
  );
