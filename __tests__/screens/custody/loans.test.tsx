import { screen, waitFor } from '@testing-library/react-native';

import { confirmDatePicker } from '../../support/app/TestDatePicker';
import { openDetail } from '../../support/flows/navigation';
import {
  fillField,
  pressButton,
  pressRadio,
} from '../../support/flows/userActions';
import { insertLoan } from '../../support/records/custody';
import { createServicesWithGuitar } from '../../support/records/instruments';

const openDetailWithLoan = async (overrides = {}) => {
  const services = await createServicesWithGuitar();
  await insertLoan(services, overrides);
  await openDetail(services);
};

it('lends an instrument to a suggested earlier borrower', async () => {
  await openDetailWithLoan({ instrumentId: 'bass' });

  await pressButton('More actions');
  await pressButton(/^Lend/);
  await pressButton('Maya');
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Lent to Maya, Since Jan 15, 2027'),
  ).toBeOnTheScreen();
});

it('leaves an instrument with a repair shop until a due date', async () => {
  await openDetail(await createServicesWithGuitar());

  await pressButton('More actions');
  await pressButton(/^Lend/);
  await pressRadio('Repair');
  await fillField('Repair shop', 'Fret Works');
  await pressButton(/^Due back/);
  await confirmDatePicker(new Date(2027, 1, 1));
  await pressButton('Save');

  expect(
    await screen.findByLabelText(/^Left with Fret Works, /),
  ).toBeOnTheScreen();
  expect(screen.getByText('Due Feb 1, 2027')).toBeOnTheScreen();
});

it('says how long a loan is overdue', async () => {
  await openDetailWithLoan({ dueDate: '2027-01-14' });

  expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
});

it('shows an error for an early due date until the start date is corrected', async () => {
  const message = 'It can’t be due before it left';
  await openDetailWithLoan();
  await pressButton(/^Lent to Maya/);
  await pressButton(/^Due back/);
  await confirmDatePicker(new Date(2026, 10, 30));

  await pressButton('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressButton(/^Lent on/);
  await confirmDatePicker(new Date(2026, 10, 1));
  await waitFor(() => expect(screen.queryAllByText(message).length).toBe(0));
});

it('moves a returned loan to the history until Undo', async () => {
  await openDetailWithLoan();

  await pressButton('Returned');
  expect(
    await screen.findByText('Dec 1, 2026 – Jan 15, 2027'),
  ).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByText('Since Dec 1, 2026')).toBeOnTheScreen();
});

it('edits a loan in the history', async () => {
  await openDetailWithLoan({
    returnedDate: '2026-12-05',
  });

  await pressButton(/^Lent to Maya/);
  await fillField('Lent to', 'Theo');
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Lent to Theo, Dec 1 – Dec 5, 2026'),
  ).toBeOnTheScreen();
});

it('deletes a loan', async () => {
  await openDetailWithLoan();

  await pressButton(/^Lent to Maya/);
  await pressButton('Delete loan');
  await pressButton('Delete');
  await screen.findByRole('button', { name: 'More actions' });

  await waitFor(() =>
    expect(screen.queryAllByText('Lent to Maya').length).toBe(0),
  );
});
