import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import type { InstrumentSummary } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

type InstrumentTitleProps = { instrument: InstrumentSummary };

export const InstrumentTitle = ({
  instrument: { brandName, type, year, model },
}: InstrumentTitleProps): ReactNode => (
  <View>
    <Typography variant="caption" color="textMuted" numberOfLines={1}>
      {joinWithDots([brandName ?? type.name, year])}
    </Typography>
    <Typography variant="bodyStrong" numberOfLines={2}>
      {model}
    </Typography>
  </View>
);
