import { screen } from '@testing-library/react-native';

import { deleteInstruments } from '@/services/repositories/instruments';

import { writeConcurrently } from '../../support/app/renderApp';
import { openDetail } from '../../support/flows/navigation';
import { fillField, pressButton } from '../../support/flows/userActions';
import { createServicesWithGuitar } from '../../support/records/instruments';

describe('Instrument Detail', () => {
  it.each([
    [80_000, 95_000, '+$150 (18.75%)'],
    [80_000, 60_000, '−$200 (25%)'],
    [0, 95_000, '+$950'],
  ])(
    'shows a price of %i and a value of %i cents as %s',
    async (purchasePriceCents, estimatedValueCents, expected) => {
      await openDetail(
        await createServicesWithGuitar({
          purchasePriceCents,
          estimatedValueCents,
        }),
      );

      expect(await screen.findByText(expected)).toBeOnTheScreen();
    },
  );

  it('hides the gain when there is no purchase price', async () => {
    await openDetail(
      await createServicesWithGuitar({ estimatedValueCents: 95_000 }),
    );

    expect(await screen.findByLabelText('Paid, Not set')).toBeOnTheScreen();
    expect(screen.queryByText('Gain')).not.toBeOnTheScreen();
  });

  it('has no Strings tab for a type without strings', async () => {
    await openDetail(await createServicesWithGuitar({ typeId: 'amp' }));

    expect(
      screen.queryByRole('tab', { name: 'Strings' }),
    ).not.toBeOnTheScreen();
  });

  it('copies the serial number', async () => {
    const services = await createServicesWithGuitar({ serial: 'L38214' });
    await openDetail(services);

    await pressButton('Copy serial number L38214');

    expect(services.clipboard.copiedText).toBe('L38214');
  });

  it('marks the instrument as a favorite', async () => {
    await openDetail(await createServicesWithGuitar());

    await pressButton('Add to favorites');

    expect(
      await screen.findByRole('button', { name: 'Remove from favorites' }),
    ).toBeOnTheScreen();
  });

  it('saves notes from the Notes tab', async () => {
    await openDetail(await createServicesWithGuitar(), 'Notes');

    await pressButton('Add notes');
    await fillField('Notes', 'Refretted in 2019');
    await pressButton('Save');

    expect(await screen.findByText('Refretted in 2019')).toBeOnTheScreen();
  });

  it('reports an instrument that is deleted while it is open', async () => {
    const services = await createServicesWithGuitar();
    await openDetail(services);

    await writeConcurrently(services, transaction =>
      deleteInstruments(transaction, ['guitar']),
    );

    expect(
      await screen.findByText('This instrument no longer exists'),
    ).toBeOnTheScreen();
  });
});
