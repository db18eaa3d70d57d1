import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES, savePreferences } from '@/services/preferences';

import { createTestServices } from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { restartApp } from '../../support/renderApp';
import { openSettings } from '../../support/settings';

it('keeps the chosen theme after a restart', async () => {
  const services = await createTestServices();
  const { user } = await openSettings(services);
  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  restartApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('applies the chosen theme to system dialogs', async () => {
  const services = await createTestServices();
  const { user } = await openSettings(services);

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(services.systemAppearance.theme).toBe('dark');
});

it('changes the currency without converting amounts', async () => {
  const services = await createTestServices();
  await insertInstrument(services, { estimatedValueCents: 95_000 });
  const { user, pressButton } = await openSettings(services);

  await pressButton('Currency, USD');
  await user.press(await screen.findByRole('radio', { name: 'Euro, EUR' }));
  await user.press(await screen.findByRole('tab', { name: 'Value' }));

  expect(await screen.findByLabelText('Current value, €950')).toBeOnTheScreen();
});

it('finds a currency by its country', async () => {
  const { user, pressButton } = await openSettings(await createTestServices());
  await pressButton('Currency, USD');

  await user.paste(await screen.findByRole('searchbox'), 'poland');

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

  await openSettings(services);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  const { pressButton } = await openSettings(await createTestServices());

  await pressButton('About');

  expect(await screen.findByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('shows the font license to its last sentence', async () => {
  const { pressButton } = await openSettings(await createTestServices());

  await pressButton('About');
  await pressButton(/^Font licenses/);

  expect(
    await screen.findByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/),
  ).toBeOnTheScreen();
});
