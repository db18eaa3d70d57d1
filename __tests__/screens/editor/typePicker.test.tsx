import { screen, userEvent, within } from '@testing-library/react-native';

import { createTestServices } from '../../support/app/createTestServices';
import { openNewEditor } from '../../support/flows/editor';
import {
  fillField,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../support/flows/userActions';

const openTypePicker = async () => {
  const services = await createTestServices();
  await openNewEditor(services);
  await pressButton('Type, Choose');
  return services;
};

const listTileNames = () =>
  within(screen.getByLabelText('Types'))
    .getAllByRole('radio')
    .map(tile => tile.props.accessibilityLabel);

it('shows only the types of the chosen category', async () => {
  await openTypePicker();

  await pressRadio('Amps category');

  expect(listTileNames()).toEqual([
    'Amp',
    'Bass Amp',
    'Amp Head',
    'Speaker Cabinet',
  ]);
});

it('searches every category', async () => {
  await openTypePicker();
  await pressRadio('Amps category');

  await fillField('Search types', 'VIOL');

  expect(listTileNames()).toEqual(['Violin', 'Viola']);
});

it('says when no type matches', async () => {
  await openTypePicker();

  await fillField('Search types', 'Theremin');

  expect(screen.getByText('No matching types')).toBeOnTheScreen();
});

describe('a custom type', () => {
  it('is named after the search text and returned to the editor', async () => {
    await openTypePicker();
    await fillField('Search types', 'Theremin');

    await pressButton('Create custom type');
    await pressButton('Create type');

    expect(
      await screen.findByRole('button', { name: 'Type, Theremin' }),
    ).toBeOnTheScreen();
  });

  it('is listed in its category', async () => {
    await openTypePicker();
    await pressButton('Create custom type');
    await fillField('Name', 'Looper');
    await userEvent.press(
      within(screen.getByLabelText('Category')).getByRole('radio', {
        name: 'Pedals',
      }),
    );
    await pressButton('Create type');

    await pressButton('Type, Looper');
    await pressRadio('Pedals category');

    expect(listTileNames()).toEqual([
      'Looper',
      'Pedal',
      'Multi-Effects',
      'Pedalboard',
    ]);
  });

  it('can have guitar specs', async () => {
    await openTypePicker();
    await pressButton('Create custom type');
    await fillField('Name', 'Lap Steel');

    await pressSwitch(/^Has guitar specs/);
    await pressButton('Create type');

    expect(await screen.findByLabelText('Scale length')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name'],
    ['bass', '“bass” already exists'],
  ])('cannot be named "%s"', async (name, expectedMessage) => {
    await openTypePicker();
    await pressButton('Create custom type');

    await fillField('Name', name);
    await pressButton('Create type');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps its typed name after a failed write', async () => {
    const services = await openTypePicker();
    await pressButton('Create custom type');
    await fillField('Name', 'Theremin');
    services.database.failNextWrite();

    await pressButton('Create type');

    expect(
      await screen.findByText('Couldn’t save. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theremin');
  });
});
