import { act, screen, userEvent } from '@testing-library/react-native';

import { saveRecord, updateRecord } from '@/services/database/recordWrites';
import { ensureLabel } from '@/services/repositories/labels';

import { restartApp, writeConcurrently } from '../../support/app/renderApp';
import { expectModels, renderCollection } from '../../support/flows/collection';
import {
  fillSearchField,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
  selectTab,
} from '../../support/flows/userActions';
import { insertLoan } from '../../support/records/custody';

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
  await renderThreeInstruments();

  await pressButton('Filter and sort');
  await pressSwitch('Favorites only');
  await pressRadio('4 stars');
  await pressButton('Show 1 item');

  await expectModels(MODELS, ['Jaguar']);
});

it('narrows the list to the search text', async () => {
  await renderThreeInstruments();

  await userEvent.type(screen.getByRole('searchbox'), 'gib');

  await expectModels(MODELS, ['Firebird']);
});

it('restores the list when the filters of a search with no matches are cleared', async () => {
  await renderThreeInstruments();
  await fillSearchField('theremin');
  await screen.findByText('No matches — clear filters');

  await pressButton('Clear filters');

  await expectModels(MODELS, ['Jaguar', 'Firebird', 'AC15']);
});

it('offers the sold items when a search matches only those', async () => {
  await renderCollection([
    { model: 'Jaguar' },
    { model: 'Mustang', status: 'sold' },
    { model: 'Firebird', status: 'sold' },
  ]);
  await fillSearchField('must');

  await pressButton('Show 1 sold item');

  await expectModels(MODELS, ['Mustang']);
});

it.each([
  ['Favorites', ['Jaguar', 'Firebird']],
  ['Amps', ['AC15']],
])('filters with the %s chip', async (name, expectedModels) => {
  await renderThreeInstruments();

  await pressCheckbox(name);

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
  await renderThreeInstruments();

  await pressButton('Filter and sort');
  await pressButton(`${title}, Any`);
  await pressCheckbox(name);
  await pressButton('Done');
  await pressButton(/^Show \d/);

  await expectModels(MODELS, expectedModels);
});

it('removes a filter through its chip', async () => {
  await renderThreeInstruments();
  await pressButton('Filter and sort');
  await pressRadio('4 stars');
  await pressButton('Show 2 items');

  await pressButton('Remove filter: Rated 4 and up');

  await expectModels(MODELS, ['Jaguar', 'Firebird', 'AC15']);
});

it('resets the conditions of the filter sheet', async () => {
  await renderThreeInstruments();
  await pressButton('Filter and sort');
  await pressRadio('5 stars');
  await screen.findByText('Show 1 item');

  await pressButton('Reset');

  expect(await screen.findByText('Show 3 items')).toBeOnTheScreen();
});

it('omits the On loan and Missing filters when no instrument is either', async () => {
  await renderThreeInstruments();

  await pressButton('Filter and sort');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Favorites only');
});

it('filters by On loan once an instrument is lent', async () => {
  const services = await renderThreeInstruments();
  await act(() => insertLoan(services, { instrumentId: 'jaguar' }));

  await pressButton('Filter and sort');
  await pressSwitch('On loan');
  await pressButton('Show 1 item');

  await expectModels(MODELS, ['Jaguar']);
});

it('reverses the order when the current sort is chosen again', async () => {
  await renderThreeInstruments();

  await pressButton('Filter and sort');
  await pressRadio('Value, descending');
  await pressButton('Show 3 items');

  await expectModels(MODELS, ['AC15', 'Firebird', 'Jaguar']);
});

it('keeps the sort after a restart', async () => {
  const services = await renderThreeInstruments();
  await pressButton('Filter and sort');
  await pressRadio('Rating');
  await pressButton('Show 3 items');

  restartApp(services);

  await expectModels(MODELS, ['Jaguar', 'AC15', 'Firebird']);
});

it('replaces the filter with the one that another screen requests', async () => {
  await renderThreeInstruments();
  await fillSearchField('jaguar');
  await selectTab('Value');

  await pressButton(/^Amp\b/);

  await expectModels(MODELS, ['AC15']);
  expect(screen.getByLabelText('Remove filter: Amp')).toBeOnTheScreen();
});

it('applies a requested filter again after its removal', async () => {
  await renderThreeInstruments();
  await selectTab('Value');
  await pressButton(/^Amp\b/);
  await pressButton('Remove filter: Amp');
  await selectTab('Value');

  await pressButton(/^Amp\b/);

  await expectModels(MODELS, ['AC15']);
});

it('offers only the brands that an instrument has', async () => {
  const services = await renderThreeInstruments();
  await writeConcurrently(services, transaction =>
    ensureLabel(transaction, 'brand', 'Gretsch'),
  );

  await pressButton('Filter and sort');
  await pressButton(/^Brand/);

  await screen.findByRole('checkbox', { name: 'Gibson' });
  expect(screen.queryByText('Gretsch')).not.toBeOnTheScreen();
});

it('offers a brand that syncs in after its instrument', async () => {
  const services = await renderThreeInstruments();
  await writeConcurrently(services, transaction =>
    updateRecord(transaction, 'instrument', 'jaguar', { brandId: 'squier' }),
  );
  await writeConcurrently(services, transaction =>
    saveRecord(transaction, 'brand', { id: 'squier', name: 'Squier' }),
  );

  await pressButton('Filter and sort');
  await pressButton(/^Brand/);

  expect(
    await screen.findByRole('checkbox', { name: 'Squier' }),
  ).toBeOnTheScreen();
});
