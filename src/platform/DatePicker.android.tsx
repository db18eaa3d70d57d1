import { useEffect, useEffectEvent } from 'react';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '@/types/platform';

/** Opens the dialog once: the library's component resets it whenever a callback changes. */
export const DatePicker = ({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null => {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
