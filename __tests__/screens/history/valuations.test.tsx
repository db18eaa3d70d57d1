import { screen } from '@testing-library/react-native';

import { openDetail } from '../../support/flows/navigation';
import { fillField, pressButton } from '../../support/flows/userActions';
import { insertValuation } from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openValuedGuitar = async () => {
  const services = await createServicesWithGuitar({
    estimatedValueCents: 95_000,
  });
  await insertValuation(services, '2026-03-01', 80_000);
  await openDetail(services);
  return services;
};

describe('value history', () => {
  it('keeps a dated valuation for a quick update', async () => {
    await openValuedGuitar();

    await pressButton('Update value');
    await fillField('Estimated value', '1,100');
    await pressButton('Save');

    expect(await screen.findByLabelText('Value, $1,100')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('$1,100, Jan 15, 2027'),
    ).toBeOnTheScreen();
  });

  it('keeps the typed value when a quick update fails', async () => {
    const services = await openValuedGuitar();
    await pressButton('Update value');
    await fillField('Estimated value', '1100');
    services.database.failNextWrite();

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated value')).toHaveDisplayValue('1100');
  });

  it('moves the estimate with an edit of the latest valuation', async () => {
    await openValuedGuitar();

    await pressButton('$950, Jan 15, 2027');
    await fillField('Estimated value', '975');
    await pressButton('Save');

    expect(await screen.findByLabelText('Value, $975')).toBeOnTheScreen();
  });

  it('falls back to the previous valuation when the latest is deleted', async () => {
    await openValuedGuitar();

    await pressButton('$950, Jan 15, 2027');
    await pressButton('Delete valuation');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Value, $800')).toBeOnTheScreen();
  });

  it('restores a deleted valuation and the estimate on Undo', async () => {
    await openValuedGuitar();
    await pressButton('$950, Jan 15, 2027');
    await pressButton('Delete valuation');
    await pressButton('Delete');
    await screen.findByLabelText('Value, $800');

    await pressButton('Undo');

    expect(await screen.findByLabelText('Value, $950')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText('$950, Jan 15, 2027'),
    ).toBeOnTheScreen();
  });
});
