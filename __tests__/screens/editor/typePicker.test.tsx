import { screen, within } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  fillField,
  openNewEditor,
  pressButton,
} from '../../support/editorActions';

const openTypePicker = async () => {
  const services = await createTestServices();
  const user = await openNewEditor(services);
  await pressButton(user, 'Type, Choose');
  return { services, user };
};

const listTileNames = () =>
  within(screen.getByLabelText('Types'))
    .getAllByRole('radio')
    .map(tile => tile.props.accessibilityLabel);

it('shows only the types of the chosen category', async () => {
  const { user } = await openTypePicker();

  await user.press(screen.getByRole('radio', { name: 'Amps category' }));

  expect(listTileNames()).toEqual([
    'Amp',
    'Bass Amp',
    'Amp Head',
    'Speaker Cabinet',
  ]);
});

it('searches every category', async () => {
  const { user } = await openTypePicker();
  await user.press(screen.getByRole('radio', { name: 'Amps category' }));

  await fillField(user, 'Search types', 'VIOL');

  expect(listTileNames()).toEqual(['Violin', 'Viola']);
});

it('says when no type matches', async () => {
  const { user } = await openTypePicker();

  await fillField(user, 'Search types', 'Theremin');

  expect(screen.getByText('No matching types')).toBeOnTheScreen();
});

describe('a custom type', () => {
  it('is named after the search text and returned to the editor', async () => {
    const { user } = await openTypePicker();
    await fillField(user, 'Search types', 'Theremin');

    await pressButton(user, 'Create custom type');
    await pressButton(user, 'Create type');

    expect(
      await screen.findByRole('button', { name: 'Type, Theremin' }),
    ).toBeOnTheScreen();
  });

  it('is listed in its category', async () => {
    const { user } = await openTypePicker();
    await pressButton(user, 'Create custom type');
    await fillField(user, 'Name', 'Looper');
    await user.press(
      within(screen.getByLabelText('Category')).getByRole('radio', {
        name: 'Pedals',
      }),
    );
    await pressButton(user, 'Create type');

    await pressButton(user, 'Type, Looper');
    await user.press(screen.getByRole('radio', { name: 'Pedals category' }));

    expect(listTileNames()).toEqual([
      'Looper',
      'Pedal',
      'Multi-Effects',
      'Pedalboard',
    ]);
  });

  it('can have guitar specs', async () => {
    const { user } = await openTypePicker();
    await pressButton(user, 'Create custom type');
    await fillField(user, 'Name', 'Lap Steel');

    await user.press(screen.getByRole('switch', { name: /^Has guitar specs/ }));
    await pressButton(user, 'Create type');

    expect(await screen.findByLabelText('Scale length')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name'],
    ['bass', '“bass” already exists'],
  ])('cannot be named "%s"', async (name, expectedMessage) => {
    const { user } = await openTypePicker();
    await pressButton(user, 'Create custom type');

    await fillField(user, 'Name', name);
    await pressButton(user, 'Create type');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps its typed name after a failed write', async () => {
    const { services, user } = await openTypePicker();
    await pressButton(user, 'Create custom type');
    await fillField(user, 'Name', 'Theremin');
    services.database.failNextWrite();

    await pressButton(user, 'Create type');

    expect(
      await screen.findByText('Couldn’t save. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theremin');
  });
});
