import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTestServices } from '../../support/app/createTestServices';
import { confirmDatePicker } from '../../support/app/TestDatePicker';
import {
  addLabel,
  chooseType,
  openFilledEditor,
  openNewEditor,
  pressSheetButton,
  saveEditor,
} from '../../support/flows/editor';
import {
  fillField,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../support/flows/userActions';
import { listSavedInstruments } from '../../support/records/instruments';

it('acceptance 2: a new guitar shows its gain, its card and the new total', async () => {
  await openNewEditor(await createTestServices());

  await chooseType('Electric Guitar');
  await fillField('Model', 'Test S');
  await fillField('Purchase price', '800');
  await fillField('Estimated value', '950');
  await pressButton('Save');

  expect(await screen.findByText('+$150 (18.75%)')).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: /^Test S/ }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Total value, $950')).toBeOnTheScreen();
});

it('saves the typed fields without surrounding spaces', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);

  await fillField('Year', '1964');
  await fillField('Serial number', ' L23456 ');
  await fillField('Notes', 'Refretted.\nOriginal case. ');
  await saveEditor();

  expect(await listSavedInstruments(services)).toMatchObject([
    { year: 1964, serial: 'L23456', notes: 'Refretted.\nOriginal case.' },
  ]);
});

it('saves the picked fields', async () => {
  const services = await createTestServices();
  await openFilledEditor(services);

  await pressButton('Purchase date, Optional');
  await confirmDatePicker(new Date(2019, 2, 14));
  await pressButton('Surf Green');
  await pressButton('Condition, Not set');
  await fireEventAsync(
    screen.getByLabelText('Condition picker'),
    'valueChange',
    'mint',
    1,
  );
  await pressSheetButton('Done');
  await pressRadio('4 stars');
  await pressSwitch('Favorite');
  await saveEditor();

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
    await openFilledEditor(services);
    await addLabel('Brand', 'Fender');
    await addLabel('Location', 'Studio');

    await pressButton('Save and add another');
    await screen.findByText('Fender Test S added');
    await fillField('Model', 'Test T');
    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { name: 'Fender Test S' },
      { name: 'Test T', typeId: 'electric-guitar', locationName: 'Studio' },
    ]);
  });

  it('leaves a form that closes without a question', async () => {
    await openFilledEditor(await createTestServices());
    await pressButton('Save and add another');
    await screen.findByText('Test S added');

    await pressButton('Close');

    expect(
      await screen.findByRole('heading', { name: 'Collection' }),
    ).toBeOnTheScreen();
  });
});

describe('after a failed database write', () => {
  it('shows an error and keeps what was typed', async () => {
    const services = await createTestServices();
    await openFilledEditor(services);
    services.database.failNextWrite();

    await pressButton('Save');

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Test S');
  });

  it('saves one instrument on the next attempt', async () => {
    const services = await createTestServices();
    await openFilledEditor(services);
    services.database.failNextWrite(1);
    await pressButton('Save');
    await screen.findByText(/^Couldn’t save/);

    await saveEditor();

    expect(await listSavedInstruments(services)).toMatchObject([
      { model: 'Test S' },
    ]);
  });
});
