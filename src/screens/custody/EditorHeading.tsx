import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { InstrumentThumbnail } from '@/components/records/InstrumentThumbnail';
import type { InstrumentSummary } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

type EditorHeadingProps = { instrument: InstrumentSummary };

export const EditorHeading = ({
  instrument,
}: EditorHeadingProps): ReactNode => (
  <ListRow
    strong
    title={instrument.name}
    subtitle={joinWithDots([
      instrument.type.name,
      instrument.serial && `Serial ${instrument.serial}`,
    ])}
    leading={<InstrumentThumbnail instrument={instrument} />}
  />
);
