import { act, screen } from '@testing-library/react-native';

import { deleteShow } from '@/services/repositories/shows';

import { pressButton } from '../../support/collection';
import { createShowServices, insertShow } from '../../support/insertShow';
import { renderApp } from '../../support/renderApp';
import {
  chooseShowAction,
  expectSetlist,
  pressTab,
  renderShow,
  renderShowsTab,
} from '../../support/showActions';
import { confirmDatePicker } from '../../support/TestDatePicker';

it('creates a show from the empty state', async () => {
  const user = await renderShowsTab(await createShowServices());

  await pressButton(user, 'Plan your first show');
  await user.paste(await screen.findByLabelText('Title'), 'Album launch');
  await user.paste(screen.getByLabelText('Venue'), 'The Depot');
  await pressButton(user, /^Date/);
  await confirmDatePicker(new Date(2027, 2, 5));
  await pressButton(user, 'Save');
  await screen.findByText('No songs yet');
  await pressButton(user, 'Back');

  expect(
    await screen.findByLabelText(
      'Album launch, Fri, Mar 5, 2027, The Depot, Planned, No songs',
    ),
  ).toBeOnTheScreen();
});

it('blocks a show without a title', async () => {
  const user = await renderShowsTab(await createShowServices());

  await pressButton(user, 'Add show');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
});

it('renames a show', async () => {
  const { user } = await renderShow();

  await chooseShowAction(user, 'Edit show');
  await user.paste(await screen.findByLabelText('Title'), 'Spring tour');
  await pressButton(user, 'Save');

  expect(
    await screen.findByRole('heading', { name: 'Spring tour' }),
  ).toBeOnTheScreen();
});

it('lists a planned show as done from midnight', async () => {
  const services = await createShowServices();
  services.clock.setTime(new Date(2027, 0, 14, 23, 59));
  await insertShow(services, { date: '2027-01-14' });
  await renderShowsTab(services);
  await screen.findByLabelText(/^Winter tour, .*, Planned,/);

  services.clock.advanceBy(61_000);
  await act(async () => jest.advanceTimersByTime(61_000));

  expect(
    await screen.findByLabelText(/^Winter tour, .*, Done,/),
  ).toBeOnTheScreen();
});

it.each([
  ['planned', 'Mark done', /PM · Done$/],
  ['planned', 'Mark cancelled', /PM · Cancelled$/],
  ['cancelled', 'Back to planned', /PM · Planned$/],
])('changes a %s show with "%s"', async (status, actionName, expected) => {
  const { user } = await renderShow([], { status });

  await chooseShowAction(user, actionName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('says so when Undo meets a newer change', async () => {
  const { services, showId, user } = await renderShow();
  await chooseShowAction(user, 'Mark done');
  await screen.findByText('Show marked done');
  await act(() => insertShow(services, { id: showId, status: 'cancelled' }));

  await pressButton(user, 'Undo');

  expect(await screen.findByText('Newer changes were kept')).toBeOnTheScreen();
});

it('creates a second show with the same 20 songs in five taps', async () => {
  const numbers = Array.from({ length: 20 }, (_, index) => index + 1);
  const services = await createShowServices();
  await insertShow(
    services,
    {},
    numbers.map(number => ({ songTitle: `Song ${number}` })),
  );
  const { user } = renderApp(services);

  await pressTab(user, 'Shows');
  await pressButton(user, /^Winter tour/);
  await pressButton(user, 'More actions');
  await pressButton(user, 'Duplicate show');
  await pressButton(user, 'Save');

  await screen.findByLabelText('February 13, 2027');
  await expectSetlist(
    numbers.map(number => `${number}. Song ${number}, Stratocaster · Standard`),
  );
});

it('restores a deleted show and its songs on Undo', async () => {
  const { user } = await renderShow([{}, {}]);
  await chooseShowAction(user, 'Delete show');
  await pressButton(user, 'Delete');
  await screen.findByText('No shows yet');

  await pressButton(user, 'Undo');

  expect(
    await screen.findByLabelText(/^Winter tour, .*, 2 songs$/),
  ).toBeOnTheScreen();
});

it('says so when the open show is deleted on another device', async () => {
  const { services, showId } = await renderShow();

  await act(() =>
    services.recordStore.write(transaction => deleteShow(transaction, showId)),
  );

  expect(await screen.findByText(/show no longer exists/)).toBeOnTheScreen();
});
