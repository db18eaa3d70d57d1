import type { ComponentProps, ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import type { InstrumentSummary } from '@/types/instruments';

import { InstrumentThumbnail } from './InstrumentThumbnail';

type InstrumentListRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'chevron' | 'onPress'
> & { instrument: InstrumentSummary };

export const InstrumentListRow = ({
  instrument,
  ...rowProps
}: InstrumentListRowProps): ReactNode => (
  <ListRow
    {...rowProps}
    strong
    title={instrument.name}
    leading={<InstrumentThumbnail instrument={instrument} />}
  />
);
