import { screen } from '@testing-library/react-native';

import { openDetail } from '../../support/flows/navigation';
import { pressButton, pressRadio } from '../../support/flows/userActions';
import { insertStringSet } from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openStrungGuitar = async () => {
  const services = await createServicesWithGuitar();
  await insertStringSet(services);
  await openDetail(services, 'Strings');
};

describe('the Strings tab', () => {
  it('shows the active set with its tuning and age', async () => {
    await openStrungGuitar();

    expect(
      await screen.findByText('Drop D · on for 23 days'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuned to D A D G B E')).toBeOnTheScreen();
  });

  it('adds a set from suggestions, in standard tuning', async () => {
    await openDetail(await createServicesWithGuitar(), 'Strings');

    await pressButton('Add strings');
    await pressButton('Ernie Ball');
    await pressButton('9–42');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(
        'Edit Ernie Ball 9–42, Standard · new today',
      ),
    ).toBeOnTheScreen();
  });

  it('restrings in two taps, moving the old set to the change log', async () => {
    await openStrungGuitar();

    await pressButton('Restring');
    await pressButton(/^Same set again/);

    expect(await screen.findByText('Drop D · new today')).toBeOnTheScreen();
    expect(screen.getByText(/^Dec 23, 2026 – Jan 15, 2027/)).toBeOnTheScreen();
  });

  it('replaces a set that another time zone dated tomorrow', async () => {
    const services = await createServicesWithGuitar();
    await insertStringSet(services, { installedDate: '2027-01-16' });
    await openDetail(services, 'Strings');

    await pressButton('Restring');
    await pressButton(/^Same set again/);

    expect(await screen.findByText('Jan 16, 2027 · Drop D')).toBeOnTheScreen();
  });

  it('undoes a restring', async () => {
    await openStrungGuitar();
    await pressButton('Restring');
    await pressButton(/^Same set again/);
    await screen.findByText('Drop D · new today');

    await pressButton('Undo');

    expect(
      await screen.findByText('Drop D · on for 23 days'),
    ).toBeOnTheScreen();
  });

  it('changes the tuning of a set', async () => {
    await openStrungGuitar();

    await pressButton(/^Edit Elixir/);
    await pressButton('Tuning, Drop D');
    await pressRadio(/^Open G/);
    await pressButton('Save');

    expect(
      await screen.findByText('Open G · on for 23 days'),
    ).toBeOnTheScreen();
  });

  it('selects the standard tuning of a new string count', async () => {
    await openStrungGuitar();
    await pressButton(/^Edit Elixir/);

    await pressButton('Increase string count');

    expect(
      await screen.findByLabelText('Tuned to B E A D G B E'),
    ).toBeOnTheScreen();
  });

  it('deletes a set', async () => {
    await openStrungGuitar();

    await pressButton(/^Edit Elixir/);
    await pressButton('Delete string set');
    await pressButton('Delete');

    expect(await screen.findByText('No strings logged')).toBeOnTheScreen();
  });
});
