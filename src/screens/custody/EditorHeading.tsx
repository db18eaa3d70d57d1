import type { ReactNode } from 'react';

import { InstrumentListRow } from '@/components/records/InstrumentListRow';
import type { InstrumentSummary } from '@/types/instruments';
import { joinWithDots } from '@/utils/text';

type EditorHeadingProps = { instrument: InstrumentSummary };

export const EditorHeading = ({
  instrument,
}: EditorHeadingProps): ReactNode => (
  <InstrumentListRow
    instrument={instrument}
    subtitle={joinWithDots([
      instrument.type.name,
      instrument.serial && `Serial ${instrument.serial}`,
    ])}
  />
);
