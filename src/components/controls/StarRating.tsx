import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { sizes } from '@/theme/theme';

const RATINGS = [1, 2, 3, 4, 5];

type StarProps = { isFilled: boolean; size: number };

const Star = ({ isFilled, size }: StarProps): ReactNode => (
  <Icon
    name={isFilled ? 'star' : 'star-outline'}
    size={size}
    color={isFilled ? 'accent' : 'outline'}
  />
);

type StarRatingProps = { value: number; size?: number };

export const StarRating = ({
  value,
  size = 14,
}: StarRatingProps): ReactNode => (
  <View
    accessible
    role="img"
    aria-label={value === 0 ? 'Not rated' : `Rated ${value} of 5`}
    style={styles.row}
  >
    {RATINGS.map(rating => (
      <Star key={rating} isFilled={rating <= value} size={size} />
    ))}
  </View>
);

type StarRatingInputProps = {
  label: string;
  value: number;
  /** Receives 0 when the current rating is pressed again. */
  onChange: (value: number) => void;
};

export const StarRatingInput = ({
  label,
  value,
  onChange,
}: StarRatingInputProps): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {RATINGS.map(rating => (
      <Touchable
        key={rating}
        role="radio"
        aria-label={rating === 1 ? '1 star' : `${rating} stars`}
        aria-checked={rating === value}
        onPress={() => onChange(rating === value ? 0 : rating)}
        style={styles.target}
      >
        <Star isFilled={rating <= value} size={30} />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: 44,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
