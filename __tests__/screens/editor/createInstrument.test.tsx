import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/createTestServices';
import {
  addLabel,
  chooseType,
  fillField,
  listSavedInstruments,
  openFilledEditor,
  openNewEditor,
  pressButton,
  pressSheetButton,
  saveEditor,
} from '../../support/editorActions';
import { confirmDatePicker } from '../../support/TestDatePicker';

it('acceptance 2: a new guitar shows its gain, its card and the new total', async () => {
  const user = await openNewEditor(await createTestServices());

  await chooseType(user, 'Electric Guitar');
  await fillField(user, 'Model', 'Test S');
  await fillField(user, 'Purchase price', '800');
  await fillField(user, 'Estimated value', '950');
  await pressButton(user, 'Save');

  expect(await screen.findByText('+$150 (18.75%)')).toBeOnTheScreen();
  await pressButton(user, 'Back');
  expect(
    await screen.findByRole('button', { name: /^Test S/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total value, $950')).toBeOnTheScreen();
});

it('saves the typed fields without surrounding spaces', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await fillField(user, 'Year', '1964');
  await fillField(user, 'Serial number', ' L23456 ');
  await fillField(user, 'Notes', 'Refretted.\nOriginal case. ');
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    { year: 1964, serial: 'L23456', notes: 'Refretted.\nOriginal case.' },
  ]);
});

it('saves the picked fields', async () => {
  const services = await createTestServices();
  const user = await openFilledEditor(services);

  await pressButton(user, 'Purchase date, Optional');
  await confirmDatePicker(new Date(2019, 2, 14));
  await pressButton(user, 'Surf Green');
  await pressButton(user, 'Condition, Not set');
  await fireEventAsync(
    screen.getByLabelText('Condition picker'),
    'valueChange',
    'mint',
    1,
  );
  await pressSheetButton(user, 'Done');
  await user.press(screen.getByRole('radio', { name: '4 stars' }));
  await user.press(screen.getByRole('switch', { name: 'Favorite' }));
  await saveEditor(user);

  expect(await listSavedInstruments(services)).toMatchObject([
    {
      purchaseDate: '2019-03-14',
      color: 'Surf Green',
      condition: 'mint',
      rating: 4,
      favorite: true,
    },
  ]);
});

describe('Save and add another', () => {
  it('keeps only the type and the location', async () => {
    const services = await createTestServices();
    const user = await openFilledEditor(services);
    await addLabel(user, 'Brand', 'Fender');
    await addLabel(user, 'Location', 'Studio');

    await pressButton(user, 'Save and add another');
    await screen.findByText('Fender Test S added');
    await fillField(user, 'Model', 'Test T');
    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { name: 'Fender Test S' },
      { name: 'Test T', typeId: 'electric-guitar', locationName: 'Studio' },
    ]);
  });

  it('leaves a form that closes without a question', async () => {
    const user = await openFilledEditor(await createTestServices());
    await pressButton(user, 'Save and add another');
    await screen.findByText('Test S added');

    await pressButton(user, 'Close');

    expect(
      await screen.findByRole('heading', { name: 'Collection' }),
    ).toBeOnTheScreen();
  });
});

describe('after a failed database write', () => {
  it('shows an error and keeps what was typed', async () => {
    const services = await createTestServices();
    const user = await openFilledEditor(services);
    services.database.failNextWrite();

    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Test S');
  });

  it('saves one instrument on the next attempt', async () => {
    const services = await createTestServices();
    const user = await openFilledEditor(services);
    services.database.failNextWrite(1);
    await pressButton(user, 'Save');
    await screen.findByText(/^Couldn’t save/);

    await saveEditor(user);

    expect(await listSavedInstruments(services)).toMatchObject([
      { model: 'Test S' },
    ]);
  });
});
