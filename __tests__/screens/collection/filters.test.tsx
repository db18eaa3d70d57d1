import { act, screen } from '@testing-library/react-native';

import {
  expectModels,
  pressButton,
  renderCollection,
} from '../../support/collection';
import { insertLoan } from '../../support/insertCustody';
import { restartApp } from '../../support/renderApp';

const MODELS = /^(Jaguar|Firebird|AC15|Mustang)$/;

const renderThreeInstruments = () =>
  renderCollection([
    {
      id: 'jaguar',
      brandName: 'Fender',
      model: 'Jaguar',
      favorite: true,
      rating: 5,
      estimatedValueCents: 300_000,
    },
    {
      brandName: 'Gibson',
      model: 'Firebird',
      favorite: true,
      rating: 3,
      estimatedValueCents: 200_000,
      tagNames: ['Touring'],
    },
    {
      brandName: 'Vox',
      model: 'AC15',
      typeId: 'amp',
      rating: 4,
      estimatedValueCents: 100_000,
      locationName: 'Garage',
    },
  ]);

it('acceptance 4: shows only the favorite that is rated 4 or more', async () => {
  const { user } = await renderThreeInstruments();

  await pressButton(user, 'Filter and sort');
  await user.press(screen.getByRole('switch', { name: 'Favorites only' }));
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await pressButton(user, 'Show 1 item');

  await expectModels(MODELS, ['Jaguar']);
});

it('narrows the list to the search text', async () => {
  const { user } = await renderThreeInstruments();

  await user.type(screen.getByRole('searchbox'), 'gib');

  await expectModels(MODELS, ['Firebird']);
});

it('restores the list when the filters of a search with no matches are cleared', async () => {
  const { user } = await renderThreeInstruments();
  await user.paste(screen.getByRole('searchbox'), 'theremin');
  await screen.findByText('No matches — clear filters');

  await pressButton(user, 'Clear filters');

  await expectModels(MODELS, ['Jaguar', 'Firebird', 'AC15']);
});

it('offers the sold items when a search matches only those', async () => {
  const { user } = await renderCollection([
    { model: 'Jaguar' },
    { model: 'Mustang', status: 'sold' },
    { model: 'Firebird', status: 'sold' },
  ]);
  await user.paste(screen.getByRole('searchbox'), 'must');

  await pressButton(user, 'Show 1 sold item');

  await expectModels(MODELS, ['Mustang']);
});

it.each([
  ['Favorites', ['Jaguar', 'Firebird']],
  ['Amps', ['AC15']],
])('filters with the %s chip', async (name, expectedModels) => {
  const { user } = await renderThreeInstruments();

  await user.press(screen.getByRole('checkbox', { name }));

  await expectModels(MODELS, expectedModels);
});

it('has no chip for a category with no instruments', async () => {
  await renderThreeInstruments();

  expect(
    screen.queryByRole('checkbox', { name: 'Drums' }),
  ).not.toBeOnTheScreen();
});

it.each([
  ['Type', 'Amp', ['AC15']],
  ['Brand', 'Fender', ['Jaguar']],
  ['Tags', 'Touring', ['Firebird']],
  ['Location', 'Garage', ['AC15']],
  ['Location', 'No location', ['Jaguar', 'Firebird']],
])('filters by %s: %s', async (title, name, expectedModels) => {
  const { user } = await renderThreeInstruments();

  await pressButton(user, 'Filter and sort');
  await pressButton(user, `${title}, Any`);
  await user.press(await screen.findByRole('checkbox', { name }));
  await pressButton(user, 'Done');
  await pressButton(user, /^Show \d/);

  await expectModels(MODELS, expectedModels);
});

it('removes a filter through its chip', async () => {
  const { user } = await renderThreeInstruments();
  await pressButton(user, 'Filter and sort');
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await pressButton(user, 'Show 2 items');

  await pressButton(user, 'Remove filter: Rated 4 and up');

  await expectModels(MODELS, ['Jaguar', 'Firebird', 'AC15']);
});

it('resets the conditions of the filter sheet', async () => {
  const { user } = await renderThreeInstruments();
  await pressButton(user, 'Filter and sort');
  await user.press(screen.getByRole('radio', { name: '5 stars' }));
  await screen.findByText('Show 1 item');

  await pressButton(user, 'Reset');

  expect(await screen.findByText('Show 3 items')).toBeOnTheScreen();
});

it('omits the On loan and Missing filters when no instrument is either', async () => {
  const { user } = await renderThreeInstruments();

  await pressButton(user, 'Filter and sort');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Favorites only');
});

it('filters by On loan once an instrument is lent', async () => {
  const { services, user } = await renderThreeInstruments();
  await act(() => insertLoan(services, { instrumentId: 'jaguar' }));

  await pressButton(user, 'Filter and sort');
  await user.press(await screen.findByRole('switch', { name: 'On loan' }));
  await pressButton(user, 'Show 1 item');

  await expectModels(MODELS, ['Jaguar']);
});

it('reverses the order when the current sort is chosen again', async () => {
  const { user } = await renderThreeInstruments();

  await pressButton(user, 'Filter and sort');
  await user.press(screen.getByRole('radio', { name: 'Value, descending' }));
  await pressButton(user, 'Show 3 items');

  await expectModels(MODELS, ['AC15', 'Firebird', 'Jaguar']);
});

it('keeps the sort after a restart', async () => {
  const { services, user } = await renderThreeInstruments();
  await pressButton(user, 'Filter and sort');
  await user.press(screen.getByRole('radio', { name: 'Rating' }));
  await pressButton(user, 'Show 3 items');

  restartApp(services);

  await expectModels(MODELS, ['Jaguar', 'AC15', 'Firebird']);
});

it('replaces the filter with the one that another screen requests', async () => {
  const { user } = await renderThreeInstruments();
  await user.paste(screen.getByRole('searchbox'), 'jaguar');
  await user.press(screen.getByRole('tab', { name: 'Value' }));

  await pressButton(user, /^Amp\b/);

  await expectModels(MODELS, ['AC15']);
  expect(screen.getByLabelText('Remove filter: Amp')).toBeOnTheScreen();
});

it('applies a requested filter again after its removal', async () => {
  const { user } = await renderThreeInstruments();
  await user.press(screen.getByRole('tab', { name: 'Value' }));
  await pressButton(user, /^Amp\b/);
  await pressButton(user, 'Remove filter: Amp');
  await user.press(screen.getByRole('tab', { name: 'Value' }));

  await pressButton(user, /^Amp\b/);

  await expectModels(MODELS, ['AC15']);
});
