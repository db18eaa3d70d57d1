import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from '@/platform/DatePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { dismiss: jest.fn(), open: jest.fn() },
}));

const createPicker = props => (
  <DatePicker
    title="Purchase date"
    mode="date"
    initialValue={new Date(2024, 4, 1)}
    onConfirm={jest.fn()}
    onCancel={jest.fn()}
    {...props}
  />
);

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

afterEach(() => jest.clearAllMocks());

it('confirms the date that the dialog returns', () => {
  const onConfirm = jest.fn();
  render(createPicker({ onConfirm }));

  getDialog().onValueChange({}, new Date(2024, 4, 17));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2024, 4, 17));
});

it.each(['onDismiss', 'onError'])(
  'cancels when the dialog calls %s',
  callbackName => {
    const onCancel = jest.fn();
    render(createPicker({ onCancel }));

    getDialog()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  },
);

it('does not reopen the dialog on a re-render', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(createPicker({ mode: 'time' }));

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('time');
});
