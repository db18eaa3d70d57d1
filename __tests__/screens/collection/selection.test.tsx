import { BackHandler, Platform } from 'react-native';

import { act, screen } from '@testing-library/react-native';

import { deleteRecords } from '@/services/database/recordWrites';

import {
  expectModels,
  pressButton,
  renderCollection,
} from '../../support/collection';

const MODELS = /^(Firebird|Jaguar|Mustang)$/;

/** Selects the Firebird and the Jaguar, and not the Mustang. */
const renderWithSelection = async () => {
  const { services, user } = await renderCollection([
    { id: 'firebird', model: 'Firebird', tagNames: ['Touring'] },
    { model: 'Jaguar' },
    { model: 'Mustang', tagNames: ['Touring', 'Vintage'] },
  ]);
  await user.longPress(await screen.findByRole('button', { name: 'Firebird' }));
  await user.press(screen.getByRole('checkbox', { name: 'Jaguar' }));
  await screen.findByRole('button', { name: 'Select all', disabled: false });
  return { services, user };
};

afterEach(() => jest.restoreAllMocks());

it('has no selection button in a small collection', async () => {
  await renderCollection([{}, {}, {}]);

  expect(screen.queryByLabelText('Select several')).not.toBeOnTheScreen();
});

it('moves 200 filtered items to another location in five taps', async () => {
  const pedals = Array.from({ length: 200 }, () => ({
    typeId: 'pedal',
    model: 'Fuzz',
    locationName: 'Garage',
  }));
  const { user } = await renderCollection([
    ...pedals,
    { locationName: 'Garage' },
    { locationName: 'Warehouse' },
  ]);

  await user.press(screen.getByText('Pedals'));
  await pressButton(user, 'Select several');
  await pressButton(user, 'Select all');
  await pressButton(user, 'Move');
  await user.press(await screen.findByText('Warehouse'));

  await screen.findByText('200 items moved to Warehouse');
  await user.paste(screen.getByRole('searchbox'), 'warehouse');
  await user.press(screen.getByText('All'));
  expect(
    await screen.findByText('Value of matches · 201 of 202 items'),
  ).toBeOnTheScreen();
});

it('adds a tag to the selected items', async () => {
  const { user } = await renderWithSelection();

  await pressButton(user, 'Tag');
  await pressButton(user, 'Add a tag');
  await user.press(await screen.findByRole('radio', { name: 'Vintage' }));

  await screen.findByText('2 items tagged “Vintage”');
  await user.paste(screen.getByRole('searchbox'), 'vintage');
  expect(
    await screen.findByText('Value of matches · 3 of 3 items'),
  ).toBeOnTheScreen();
});

it('removes a tag from only the selected items', async () => {
  const { user } = await renderWithSelection();

  await pressButton(user, 'Tag');
  await pressButton(user, 'Remove a tag');
  await user.press(await screen.findByRole('radio', { name: 'Touring' }));

  await screen.findByText('“Touring” removed from 1 item');
  await user.paste(screen.getByRole('searchbox'), 'touring');
  await expectModels(MODELS, ['Mustang']);
});

it('adds the selected items to the favorites', async () => {
  const { user } = await renderWithSelection();

  await pressButton(user, 'Favorite');

  await screen.findByText('2 items added to favorites');
  await user.press(screen.getByRole('checkbox', { name: 'Favorites' }));
  await expectModels(MODELS, ['Firebird', 'Jaguar']);
});

it('keeps the selection when its edit fails', async () => {
  const { services, user } = await renderWithSelection();
  services.database.failNextWrite();

  await pressButton(user, 'Favorite');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('counts the selected items that a filter hides', async () => {
  const { user } = await renderWithSelection();

  await user.paste(screen.getByRole('searchbox'), 'jaguar');

  expect(
    await screen.findByText('2 selected · 1 hidden by filters'),
  ).toBeOnTheScreen();
});

it('drops a selected item that another device deletes', async () => {
  const { services } = await renderWithSelection();

  await act(() =>
    services.recordStore.write(transaction =>
      deleteRecords(transaction, 'instrument', ['firebird']),
    ),
  );

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('adds the matches to the selection on Select all', async () => {
  const { user } = await renderWithSelection();
  await user.paste(screen.getByRole('searchbox'), 'mustang');
  await screen.findByText('2 selected · 2 hidden by filters');

  await pressButton(user, 'Select all');

  expect(
    await screen.findByText('3 selected · 2 hidden by filters'),
  ).toBeOnTheScreen();
});

it('keeps the selection when a deletion is cancelled', async () => {
  const { user } = await renderWithSelection();

  await pressButton(user, 'Delete');
  await pressButton(user, 'Cancel');

  await screen.findByRole('button', { name: 'Delete', disabled: false });
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  await expectModels(MODELS, ['Firebird', 'Jaguar', 'Mustang']);
});

it('restores deleted items on Undo', async () => {
  const { user } = await renderWithSelection();
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete 2 items');
  await expectModels(MODELS, ['Mustang']);

  await pressButton(user, 'Undo');

  await expectModels(MODELS, ['Firebird', 'Jaguar', 'Mustang']);
});

it('ends selection mode on Android’s back button', async () => {
  const { user } = await renderCollection([{ model: 'Jaguar' }]);
  jest.replaceProperty(Platform, 'OS', 'android');
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await user.longPress(await screen.findByRole('button', { name: 'Jaguar' }));
  await screen.findByRole('button', { name: 'Deselect all' });

  await act(async () =>
    listenerSpy.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});
