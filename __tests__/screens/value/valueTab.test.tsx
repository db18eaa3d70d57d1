import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { openTab } from '../../support/flows/navigation';
import { pressButton, pressRadio } from '../../support/flows/userActions';
import { insertMissingReport } from '../../support/records/custody';
import { insertRecords } from '../../support/records/insertRecords';
import {
  createServicesWithInstruments,
  insertInstrument,
} from '../../support/records/instruments';

describe('totals', () => {
  it('asks for values when no instrument has one', async () => {
    await openTab(await createServicesWithInstruments([{}]), 'Value');

    expect(
      await screen.findByText('Add values to see totals'),
    ).toBeOnTheScreen();
  });

  it('shows the value, the cost and their difference', async () => {
    await openTab(
      await createServicesWithInstruments([
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { purchasePriceCents: 40_000 },
      ]),
      'Value',
    );

    expect(
      await screen.findByLabelText('Current value, $1,350'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total cost, $1,200')).toBeOnTheScreen();
    expect(screen.getByText('+$150 (12.5%)')).toBeOnTheScreen();
  });

  it('replaces the percentage with a count of the items that have no price', async () => {
    await openTab(
      await createServicesWithInstruments([
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { estimatedValueCents: 30_000 },
      ]),
      'Value',
    );

    expect(await screen.findByText('+$450')).toBeOnTheScreen();
    expect(screen.getByText(/1 item with no purchase price/)).toBeOnTheScreen();
  });

  it('states the difference without the items that have no price', async () => {
    await openTab(
      await createServicesWithInstruments([
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { estimatedValueCents: 30_000 },
      ]),
      'Value',
    );

    expect(
      await screen.findByText(/On the rest, the difference is \+\$150/),
    ).toBeOnTheScreen();
  });

  it('follows a write that happens while the tab is open', async () => {
    const services = await createServicesWithInstruments([
      { estimatedValueCents: 95_000 },
    ]);
    await openTab(services, 'Value');
    await screen.findByLabelText('Current value, $950');

    await act(() => insertInstrument(services, { estimatedValueCents: 5000 }));

    expect(
      await screen.findByLabelText('Current value, $1,000'),
    ).toBeOnTheScreen();
  });

  it('realizes a gain only on sold items that have a purchase price', async () => {
    await openTab(
      await createServicesWithInstruments([
        { status: 'sold', purchasePriceCents: 80_000, soldPriceCents: 90_000 },
        { status: 'sold', soldPriceCents: 50_000 },
      ]),
      'Value',
    );

    expect(await screen.findByText('+$100 (12.5%)')).toBeOnTheScreen();
    expect(screen.getByText(/^2 items sold for \$1,400/)).toBeOnTheScreen();
  });

  it('says how much is missing, without recovered items', async () => {
    const services = await createServicesWithInstruments([
      { id: 'stolen', estimatedValueCents: 95_000 },
      { id: 'recovered', estimatedValueCents: 40_000 },
    ]);
    await insertMissingReport(services, { instrumentId: 'stolen' });
    await insertMissingReport(services, {
      instrumentId: 'recovered',
      recoveredDate: '2027-01-05',
    });

    await openTab(services, 'Value');

    expect(
      await screen.findByText('$950 of gear is missing'),
    ).toBeOnTheScreen();
  });

  it('opens an instrument from the biggest losses', async () => {
    await openTab(
      await createServicesWithInstruments([
        {
          model: 'AC15',
          purchasePriceCents: 70_000,
          estimatedValueCents: 64_000,
        },
      ]),
      'Value',
    );

    await pressButton('AC15, −$60');

    expect(
      await screen.findByRole('heading', { name: 'AC15' }),
    ).toBeOnTheScreen();
  });
});

describe('chart', () => {
  const openHistory = async (valuesByMonth: Record<string, number>) => {
    const services = await createServicesWithInstruments([
      { estimatedValueCents: 95_000 },
    ]);
    await insertRecords(
      services,
      'value_snapshot',
      Object.entries(valuesByMonth).map(([id, totalValueCents]) => ({
        id,
        totalValueCents,
        totalCostCents: 0,
      })),
    );
    await openTab(services, 'Value');
  };

  it.each([
    ['6 months', '−$50 in the past 6 months'],
    ['1 year', '+$250 in the past year'],
    ['2 years', '+$450 since Feb 2025'],
  ])('shows the change over %s', async (range, expected) => {
    await openHistory({
      '2024-06': 50_000,
      '2025-12': 70_000,
      '2026-07': 100_000,
    });

    await pressRadio(range);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('gives screen readers each month’s figure', async () => {
    await openHistory({ '2026-11': 70_000 });

    expect(
      await screen.findByLabelText(
        'Value by month: Nov 2026, $700; Dec 2026, $700; Jan 2027, $950',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the month nearest to a touch', async () => {
    await openHistory({ '2026-11': 70_000, '2026-12': 81_200 });

    fireEvent(
      await screen.findByTestId('value-plot-touch-area'),
      'responderGrant',
      {
        nativeEvent: { pageX: 170, locationX: 140 },
      },
    );

    expect(screen.getByText('Dec 2026')).toBeOnTheScreen();
    expect(screen.getByText('$812')).toBeOnTheScreen();
  });
});

describe('breakdown', () => {
  it.each([
    ['Type', 'Amp, 1 item, $640'],
    ['Brand', 'No brand, 1 item, $640'],
    ['Location', 'Studio, 1 item, $640'],
  ])(
    'opens the filtered Collection from a %s row',
    async (dimension, rowName) => {
      await openTab(
        await createServicesWithInstruments([
          { brandName: 'Fender', estimatedValueCents: 95_000 },
          {
            typeId: 'amp',
            model: 'AC15',
            locationName: 'Studio',
            estimatedValueCents: 64_000,
          },
        ]),
        'Value',
      );

      await pressRadio(dimension);
      await pressButton(rowName);

      expect(
        await screen.findByRole('button', { name: /^AC15/ }),
      ).toBeOnTheScreen();
      await waitFor(() =>
        expect(screen.queryByText('Stratocaster')).not.toBeOnTheScreen(),
      );
    },
  );

  it('keeps rows past the sixth behind Show all', async () => {
    const instruments = [1, 2, 3, 4, 5, 6, 7].map(number => ({
      brandName: `Brand ${number}`,
      estimatedValueCents: number * 100,
    }));
    await openTab(await createServicesWithInstruments(instruments), 'Value');
    await pressRadio('Brand');
    const showAllButton = await screen.findByRole('button', {
      name: 'Show all 7',
    });
    expect(
      screen.queryByLabelText('Brand 1, 1 item, $1'),
    ).not.toBeOnTheScreen();

    await userEvent.press(showAllButton);

    expect(
      await screen.findByLabelText('Brand 1, 1 item, $1'),
    ).toBeOnTheScreen();
  });
});
