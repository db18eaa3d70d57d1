import { View } from 'react-native';

import { fireEventAsync, screen } from '@testing-library/react-native';

import type { DatePickerProps } from '@/types/platform';

const TEST_ID = 'date-picker';

export const TestDatePicker = (props: DatePickerProps) => (
  <View testID={TEST_ID} {...props} />
);

/** Confirms the open picker with `value`, which must be one that the picker offers. */
export const confirmDatePicker = async (value: Date) => {
  const picker = await screen.findByTestId(TEST_ID);
  const { minimumDate, maximumDate } = picker.props;
  if (value < minimumDate || value > maximumDate) {
    throw new RangeError(
      `value ${value} is outside ${minimumDate} to ${maximumDate}`,
    );
  }
  await fireEventAsync(picker, 'confirm', value);
};
