import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NewInstrument } from '@/types/instruments';

import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertMissingReport } from '../../support/insertCustody';
import { insertInstrument } from '../../support/insertInstrument';
import { insertInstruments } from '../../support/insertInstruments';
import { insertRecords } from '../../support/insertRecords';
import { renderApp } from '../../support/renderApp';

const createServicesWith = async (...instruments: Partial<NewInstrument>[]) => {
  const services = await createTestServices();
  await insertInstruments(services, instruments);
  return services;
};

const openValueTab = async (services: TestServices) => {
  const { user } = renderApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Value' }));
  return user;
};

describe('totals', () => {
  it('asks for values when no instrument has one', async () => {
    await openValueTab(await createServicesWith({}));

    expect(
      await screen.findByText('Add values to see totals'),
    ).toBeOnTheScreen();
  });

  it('shows the value, the cost and their difference', async () => {
    await openValueTab(
      await createServicesWith(
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { purchasePriceCents: 40_000 },
      ),
    );

    expect(
      await screen.findByLabelText('Current value, $1,350'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Total cost, $1,200')).toBeOnTheScreen();
    expect(screen.getByText('+$150 (12.5%)')).toBeOnTheScreen();
  });

  it('replaces the percentage with a count of the items that have no price', async () => {
    await openValueTab(
      await createServicesWith(
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { estimatedValueCents: 30_000 },
      ),
    );

    expect(await screen.findByText('+$450')).toBeOnTheScreen();
    expect(screen.getByText(/1 item with no purchase price/)).toBeOnTheScreen();
  });

  it('states the difference without the items that have no price', async () => {
    await openValueTab(
      await createServicesWith(
        { purchasePriceCents: 80_000, estimatedValueCents: 95_000 },
        { estimatedValueCents: 30_000 },
      ),
    );

    expect(
      await screen.findByText(/On the rest, the difference is \+\$150/),
    ).toBeOnTheScreen();
  });

  it('follows a write that happens while the tab is open', async () => {
    const services = await createServicesWith({ estimatedValueCents: 95_000 });
    await openValueTab(services);
    await screen.findByLabelText('Current value, $950');

    await act(() => insertInstrument(services, { estimatedValueCents: 5000 }));

    expect(
      await screen.findByLabelText('Current value, $1,000'),
    ).toBeOnTheScreen();
  });

  it('realizes a gain only on sold items that have a purchase price', async () => {
    await openValueTab(
      await createServicesWith(
        { status: 'sold', purchasePriceCents: 80_000, soldPriceCents: 90_000 },
        { status: 'sold', soldPriceCents: 50_000 },
      ),
    );

    expect(await screen.findByText('+$100 (12.5%)')).toBeOnTheScreen();
    expect(screen.getByText(/^2 items sold for \$1,400/)).toBeOnTheScreen();
  });

  it('says how much is missing, without recovered items', async () => {
    const services = await createServicesWith(
      { id: 'stolen', estimatedValueCents: 95_000 },
      { id: 'recovered', estimatedValueCents: 40_000 },
    );
    await insertMissingReport(services, { instrumentId: 'stolen' });
    await insertMissingReport(services, {
      instrumentId: 'recovered',
      recoveredDate: '2027-01-05',
    });

    await openValueTab(services);

    expect(
      await screen.findByText('$950 of gear is missing'),
    ).toBeOnTheScreen();
  });

  it('opens an instrument from the biggest losses', async () => {
    const user = await openValueTab(
      await createServicesWith({
        model: 'AC15',
        purchasePriceCents: 70_000,
        estimatedValueCents: 64_000,
      }),
    );

    await user.press(await screen.findByRole('button', { name: 'AC15, −$60' }));

    expect(
      await screen.findByRole('heading', { name: 'AC15' }),
    ).toBeOnTheScreen();
  });
});

describe('chart', () => {
  const openHistory = async (valuesByMonth: Record<string, number>) => {
    const services = await createServicesWith({ estimatedValueCents: 95_000 });
    await insertRecords(
      services,
      'value_snapshot',
      Object.entries(valuesByMonth).map(([id, totalValueCents]) => ({
        id,
        totalValueCents,
        totalCostCents: 0,
      })),
    );
    return openValueTab(services);
  };

  it.each([
    ['6 months', '−$50 in the past 6 months'],
    ['1 year', '+$250 in the past year'],
    ['2 years', '+$450 since Feb 2025'],
  ])('shows the change over %s', async (range, expected) => {
    const user = await openHistory({
      '2024-06': 50_000,
      '2025-12': 70_000,
      '2026-07': 100_000,
    });

    await user.press(await screen.findByRole('radio', { name: range }));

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
    fireEvent(await screen.findByTestId('value-plot'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    fireEvent(screen.getByTestId('value-plot-touch-area'), 'responderGrant', {
      nativeEvent: { pageX: 170, locationX: 140 },
    });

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
      const user = await openValueTab(
        await createServicesWith(
          { brandName: 'Fender', estimatedValueCents: 95_000 },
          {
            typeId: 'amp',
            model: 'AC15',
            locationName: 'Studio',
            estimatedValueCents: 64_000,
          },
        ),
      );

      await user.press(await screen.findByRole('radio', { name: dimension }));
      await user.press(await screen.findByRole('button', { name: rowName }));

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
    const user = await openValueTab(await createServicesWith(...instruments));
    await user.press(await screen.findByRole('radio', { name: 'Brand' }));
    const showAllButton = await screen.findByRole('button', {
      name: 'Show all 7',
    });
    expect(
      screen.queryByLabelText('Brand 1, 1 item, $1'),
    ).not.toBeOnTheScreen();

    await user.press(showAllButton);

    expect(
      await screen.findByLabelText('Brand 1, 1 item, $1'),
    ).toBeOnTheScreen();
  });
});
