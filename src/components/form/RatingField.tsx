import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import type { FieldValues } from 'react-hook-form';

import { StarRatingInput } from '@/components/controls/StarRating';
import { spacing } from '@/theme/theme';

import { FieldFrame } from './FieldFrame';
import type { BoundFieldProps } from './fieldTypes';
import { useBoundField } from './useBoundField';

export const RatingField = <Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Input, Output, number>): ReactNode => {
  const { value, error, onChange } = useBoundField<Input, Output, number>({
    control,
    name,
  });

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.stars}>
        <StarRatingInput label={label} value={value} onChange={onChange} />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  stars: { marginLeft: -spacing.sm, marginVertical: -spacing.xs },
});
