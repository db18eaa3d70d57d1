import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from '@/platform/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = jest.requireActual('react');
  return props =>
    createElement('DateTimePicker', { ...props, testID: 'picker' });
});

const renderPicker = () => {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker
      title="Purchase date"
      mode="date"
      initialValue={new Date(2024, 4, 1)}
      {...callbacks}
    />,
  );
  return callbacks;
};

const selectDate = date =>
  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);

const closeSheetWith = async buttonName => {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await act(() => jest.runOnlyPendingTimersAsync());
};

it('confirms the selected date after Done', async () => {
  const { onConfirm, onCancel } = renderPicker();

  selectDate(new Date(2024, 4, 17));
  await closeSheetWith('Done');

  expect(onConfirm.mock.calls).toEqual([[new Date(2024, 4, 17)]]);
  expect(onCancel).not.toHaveBeenCalled();
});

it('discards the selected date when the sheet is dismissed', async () => {
  const { onConfirm, onCancel } = renderPicker();

  selectDate(new Date(2024, 4, 17));
  await closeSheetWith('Dismiss');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
