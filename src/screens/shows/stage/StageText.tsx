import type { ComponentProps, ReactNode } from 'react';

import { Typography } from '@/components/base/Typography';
import { useStageScale } from '@/hooks/shows/useStageScale';

const FONT_SIZES = { label: 16, body: 19, lead: 23, value: 32, title: 46 };
const LINE_HEIGHT_RATIO = 1.25;

// These sizes are already large, so the system's text size has a reduced effect.
const MAX_FONT_SCALE = 1.3;

type StageTextProps = ComponentProps<typeof Typography> & {
  size: keyof typeof FONT_SIZES;
};

export const StageText = ({
  size,
  style,
  ...textProps
}: StageTextProps): ReactNode => {
  const fontSize = Math.round(FONT_SIZES[size] * useStageScale());
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  return (
    <Typography
      {...textProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ fontSize, lineHeight }, style]}
    />
  );
};
