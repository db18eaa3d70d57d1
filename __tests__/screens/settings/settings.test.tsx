import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, savePreferences } from '@/services/preferences';

import { createTestServices } from '../../support/app/createTestServices';
import { restartApp } from '../../support/app/renderApp';
import { openTab } from '../../support/flows/navigation';
import {
  fillSearchField,
  pressButton,
  pressRadio,
  selectTab,
} from '../../support/flows/userActions';
import { insertInstrument } from '../../support/records/instruments';

it('keeps the chosen theme after a restart', async () => {
  const services = await createTestServices();
  await openTab(services, 'Settings');
  await pressRadio('Dark');

  restartApp(services);
  await selectTab('Settings');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('applies the chosen theme to system dialogs', async () => {
  const services = await createTestServices();
  await openTab(services, 'Settings');

  await pressRadio('Dark');

  expect(services.systemAppearance.theme).toBe('dark');
});

it('changes the currency without converting amounts', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  await openTab(services, 'Settings');

  await pressButton('Currency, USD');
  await pressRadio('Euro, EUR');
  await selectTab('Value');

  expect(await screen.findByLabelText('Current value, €950')).toBeOnTheScreen();
});

it('finds a currency by its country', async () => {
  await openTab(await createTestServices(), 'Settings');
  await pressButton('Currency, USD');

  await fillSearchField('poland');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Zloty, PLN · Poland');
});

it.each([
  [
    'without the year when it is recent',
    new Date(2027, 0, 2, 23, 30),
    'Last on Jan 2',
  ],
  [
    'with the year when it is over a year old',
    new Date(2026, 0, 2),
    'Last on Jan 2, 2026',
  ],
])('dates the last export %s', async (_, exportTime, expected) => {
  const services = await createTestServices();
  await savePreferences(services.preferenceStorage, {
    ...DEFAULT_PREFERENCES,
    lastExportAt: exportTime.getTime(),
  });

  await openTab(services, 'Settings');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  await openTab(await createTestServices(), 'Settings');

  await pressButton('About');

  expect(await screen.findByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('shows the font license to its last sentence', async () => {
  await openTab(await createTestServices(), 'Settings');

  await pressButton('About');
  await pressButton(/^Font licenses/);

  expect(
    await screen.findByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/),
  ).toBeOnTheScreen();
});
