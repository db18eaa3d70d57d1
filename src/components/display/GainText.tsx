import type { ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';

export const getGainColor = (gain: number): ColorName => {
  if (gain === 0) {
    return 'textMuted';
  }
  return gain > 0 ? 'positive' : 'negative';
};

type GainTextProps = {
  cents?: number | null;
  percent?: number | null;
  variant?: TextVariant;
  align?: 'center' | 'right';
};

/** Displays "+$150 (18.75%)", "+$150" or "+18.75%", and nothing if both values are null. */
export const GainText = ({
  cents = null,
  percent = null,
  variant = 'bodyStrong',
  align,
}: GainTextProps): ReactNode => {
  const { formatSignedMoney, formatPercent, formatSignedPercent } =
    useFormatters();
  const gain = cents ?? percent;
  if (gain === null) {
    return null;
  }
  const signedGain =
    cents === null ? formatSignedPercent(gain) : formatSignedMoney(cents);
  const suffix =
    cents !== null && percent !== null
      ? ` (${formatPercent(Math.abs(percent))})`
      : '';

  return (
    <Typography
      variant={variant}
      color={getGainColor(gain)}
      align={align}
      tabular
    >
      {signedGain + suffix}
    </Typography>
  );
};
