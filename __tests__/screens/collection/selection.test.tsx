import { BackHandler, Platform } from 'react-native';

import { act, screen, userEvent } from '@testing-library/react-native';

import { deleteRecords } from '@/services/database/recordWrites';

import { writeConcurrently } from '../../support/app/renderApp';
import { expectModels, renderCollection } from '../../support/flows/collection';
import {
  fillSearchField,
  longPressButton,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../support/flows/userActions';

const MODELS = /^(Firebird|Jaguar|Mustang)$/;

/** Selects the Firebird and the Jaguar, and not the Mustang. */
const renderWithSelection = async () => {
  const services = await renderCollection([
    { id: 'firebird', model: 'Firebird', tagNames: ['Touring'] },
    { model: 'Jaguar' },
    { model: 'Mustang', tagNames: ['Touring', 'Vintage'] },
  ]);
  await longPressButton('Firebird');
  await pressCheckbox('Jaguar');
  await screen.findByRole('button', { name: 'Select all', disabled: false });
  return services;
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
  await renderCollection([
    ...pedals,
    { locationName: 'Garage' },
    { locationName: 'Warehouse' },
  ]);

  await userEvent.press(screen.getByText('Pedals'));
  await pressButton('Select several');
  await pressButton('Select all');
  await pressButton('Move');
  await userEvent.press(await screen.findByText('Warehouse'));

  await screen.findByText('200 items moved to Warehouse');
  await fillSearchField('warehouse');
  await userEvent.press(screen.getByText('All'));
  expect(
    await screen.findByText('Value of matches · 201 of 202 items'),
  ).toBeOnTheScreen();
});

it('adds a tag to the selected items', async () => {
  await renderWithSelection();

  await pressButton('Tag');
  await pressButton('Add a tag');
  await pressRadio('Vintage');

  await screen.findByText('2 items tagged “Vintage”');
  await fillSearchField('vintage');
  expect(
    await screen.findByText('Value of matches · 3 of 3 items'),
  ).toBeOnTheScreen();
});

it('removes a tag from only the selected items', async () => {
  await renderWithSelection();

  await pressButton('Tag');
  await pressButton('Remove a tag');
  await pressRadio('Touring');

  await screen.findByText('“Touring” removed from 1 item');
  await fillSearchField('touring');
  await expectModels(MODELS, ['Mustang']);
});

it('adds the selected items to the favorites', async () => {
  await renderWithSelection();

  await pressButton('Favorite');

  await screen.findByText('2 items added to favorites');
  await pressCheckbox('Favorites');
  await expectModels(MODELS, ['Firebird', 'Jaguar']);
});

it('keeps the selection when its edit fails', async () => {
  const services = await renderWithSelection();
  services.database.failNextWrite();

  await pressButton('Favorite');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('counts the selected items that a filter hides', async () => {
  await renderWithSelection();

  await fillSearchField('jaguar');

  expect(
    await screen.findByText('2 selected · 1 hidden by filters'),
  ).toBeOnTheScreen();
});

it('drops a selected item that another device deletes', async () => {
  const services = await renderWithSelection();

  await writeConcurrently(services, transaction =>
    deleteRecords(transaction, 'instrument', ['firebird']),
  );

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('adds the matches to the selection on Select all', async () => {
  await renderWithSelection();
  await fillSearchField('mustang');
  await screen.findByText('2 selected · 2 hidden by filters');

  await pressButton('Select all');

  expect(
    await screen.findByText('3 selected · 2 hidden by filters'),
  ).toBeOnTheScreen();
});

it('keeps the selection when a deletion is cancelled', async () => {
  await renderWithSelection();

  await pressButton('Delete');
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Delete', disabled: false });
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  await expectModels(MODELS, ['Firebird', 'Jaguar', 'Mustang']);
});

it('restores deleted items on Undo', async () => {
  await renderWithSelection();
  await pressButton('Delete');
  await pressButton('Delete 2 items');
  await expectModels(MODELS, ['Mustang']);

  await pressButton('Undo');

  await expectModels(MODELS, ['Firebird', 'Jaguar', 'Mustang']);
});

it('ends selection mode on Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderCollection([{ model: 'Jaguar' }]);
  const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await longPressButton('Jaguar');
  await screen.findByRole('button', { name: 'Deselect all' });

  await act(async () =>
    listenerSpy.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.queryByText('1 selected')).not.toBeOnTheScreen();
});
