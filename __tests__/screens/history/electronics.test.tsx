import { screen, waitFor } from '@testing-library/react-native';

import { openDetail } from '../../support/flows/navigation';
import {
  fillField,
  pressButton,
  pressRadio,
  selectTab,
} from '../../support/flows/userActions';
import { insertBattery, insertPickup } from '../../support/records/history';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openEmptyTab = async () =>
  openDetail(await createServicesWithGuitar(), 'Electronics');

const openFilledTab = async () => {
  const services = await createServicesWithGuitar();
  await insertPickup(services);
  await insertBattery(services, '2026-07-14');
  await openDetail(services, 'Electronics');
};

describe('pickups', () => {
  it('adds a pickup', async () => {
    await openEmptyTab();

    await pressButton('Add pickup');
    await pressRadio('Bridge');
    await pressButton('Seymour Duncan');
    await fillField('Model', 'JB');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Seymour Duncan JB, Bridge · Passive'),
    ).toBeOnTheScreen();
  });

  it('requires a make or a model', async () => {
    await openEmptyTab();

    await pressButton('Add pickup');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter the make or the model'),
    ).toBeOnTheScreen();
  });

  it('edits a pickup', async () => {
    await openFilledTab();

    await pressButton(/^EMG 81/);
    await fillField('Model', '85');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('EMG 85, Bridge · Active'),
    ).toBeOnTheScreen();
  });

  it('restores a deleted pickup on Undo', async () => {
    await openFilledTab();
    await pressButton(/^EMG 81/);
    await pressButton('Delete pickup');
    await pressButton('Delete');
    await screen.findByText('Add pickup');
    await waitFor(() =>
      expect(screen.queryByText('EMG 81')).not.toBeOnTheScreen(),
    );

    await pressButton('Undo');

    expect(await screen.findByText('EMG 81')).toBeOnTheScreen();
  });
});

describe('the battery', () => {
  it('is added as changed today', async () => {
    await openEmptyTab();

    await pressButton(/^Add battery/);
    await pressButton('9V');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('9V, Changed Jan 15, 2027'),
    ).toBeOnTheScreen();
  });

  it('shows a badge in Detail after more than 6 months', async () => {
    await openFilledTab();

    await selectTab('Notes');

    expect(await screen.findByText('Battery')).toBeOnTheScreen();
  });

  it('loses the badge on "Changed today"', async () => {
    await openFilledTab();

    await pressButton('Changed today');
    await screen.findByText('Changed Jan 15, 2027');
    await selectTab('Notes');

    expect(screen.queryByText('Battery')).not.toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openFilledTab();

    await pressButton(/^9V/);
    await pressButton('Delete battery');
    await pressButton('Delete');

    expect(await screen.findByText('Add battery')).toBeOnTheScreen();
  });
});
