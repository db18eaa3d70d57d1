import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import * as instrumentImage from '@/components/records/InstrumentImage';
import { updateInstrument } from '@/services/repositories/instruments';
import * as instrumentSummaries from '@/services/repositories/instrumentSummaries';

import { writeConcurrently } from '../../support/app/renderApp';
import { renderCollection } from '../../support/flows/collection';

/** FlashList's Jest setup gives every row this height. */
const ROW_HEIGHT = 100;
const COLUMN_COUNT = 2;
const SCROLL_STEP_ITEM_COUNT = 20;

const formatModel = (index: number) => `Unit ${String(index).padStart(3, '0')}`;

const renderUnits = (count: number) =>
  renderCollection(
    Array.from({ length: count }, (_, index) => ({
      id: `unit-${index}`,
      typeId: 'other',
      model: formatModel(index),
    })),
  );

const jumpToIndex = (index: number) =>
  fireEvent.scroll(screen.getByTestId('instrument-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: (index / COLUMN_COUNT) * ROW_HEIGHT },
      contentSize: { width: 400, height: 100_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

const scrollDownToIndex = async (endIndex: number) => {
  for (let index = 0; index <= endIndex; index += SCROLL_STEP_ITEM_COUNT) {
    jumpToIndex(index);
    await screen.findByText(formatModel(index + 16));
  }
};

afterEach(() => jest.restoreAllMocks());

it('renders one card again for one favorite', async () => {
  const imageSpy = jest.spyOn(instrumentImage, 'InstrumentImage');
  await renderUnits(8);
  await screen.findByText('Unit 007');
  imageSpy.mockClear();

  await userEvent.press(screen.getByLabelText('Favorite Unit 003'));

  await screen.findByRole('checkbox', {
    name: 'Favorite Unit 003',
    checked: true,
  });
  expect(imageSpy.mock.calls.map(([props]) => props.instrument.model)).toEqual([
    'Unit 003',
  ]);
});

it('loads further pages as the list scrolls', async () => {
  await renderUnits(100);

  await scrollDownToIndex(60);

  expect(screen.getByText('Unit 070')).toBeOnTheScreen();
});

it('refreshes only the pages near the viewport after an edit', async () => {
  await renderUnits(300);
  await scrollDownToIndex(120);
  const readSpy = jest.spyOn(instrumentSummaries, 'listInstrumentSummaries');

  await userEvent.press(screen.getByLabelText('Favorite Unit 125'));

  await screen.findByRole('checkbox', {
    name: 'Favorite Unit 125',
    checked: true,
  });
  expect(readSpy.mock.lastCall?.[1]).toHaveLength(96);
});

it('shows an edit to a distant row after scrolling back to it', async () => {
  const services = await renderUnits(200);
  await scrollDownToIndex(80);
  await writeConcurrently(services, transaction =>
    updateInstrument(transaction, 'unit-0', { year: 1999 }),
  );

  jumpToIndex(0);

  expect(await screen.findByLabelText('Unit 000, 1999')).toBeOnTheScreen();
});

it('reads a released row again after scrolling back to it', async () => {
  await renderUnits(400);
  await scrollDownToIndex(360);
  await act(() => jest.runOnlyPendingTimersAsync());

  jumpToIndex(60);

  expect(screen.queryByText('Unit 062')).not.toBeOnTheScreen();
  expect(await screen.findByText('Unit 062')).toBeOnTheScreen();
});
