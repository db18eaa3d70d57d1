import { screen } from '@testing-library/react-native';

import { createTestServices } from './support/createTestServices';
import { renderApp, restartApp } from './support/renderApp';

const findSelectedTab = () => screen.findByRole('tab', { selected: true });

it('starts on the Collection tab', async () => {
  renderApp(await createTestServices());

  expect(await findSelectedTab()).toHaveAccessibleName('Collection');
});

it.each(['Value', 'Wishlist', 'Shows', 'Settings'])(
  'opens the %s tab',
  async name => {
    const { user } = renderApp(await createTestServices());

    await user.press(await screen.findByRole('tab', { name }));

    expect(await findSelectedTab()).toHaveAccessibleName(name);
  },
);

it('returns to the Collection tab after a restart', async () => {
  const services = await createTestServices();
  const { user } = renderApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Shows' }));

  restartApp(services);

  expect(await findSelectedTab()).toHaveAccessibleName('Collection');
});
