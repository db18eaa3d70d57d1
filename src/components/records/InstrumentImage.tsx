import type { ReactNode } from 'react';

import { Illustration } from '@/components/display/Illustration';
import type { InstrumentSummary } from '@/types/instruments';
import { getArtwork } from '@/utils/artwork';

import { PhotoImage } from './PhotoImage';

export type InstrumentImageProps = {
  instrument: Pick<
    InstrumentSummary,
    'type' | 'model' | 'color' | 'coverMediaKey'
  >;
};

/** The cover photo, or else the type's drawing. Fills its parent. */
export const InstrumentImage = ({
  instrument,
}: InstrumentImageProps): ReactNode =>
  instrument.coverMediaKey === null ? (
    <Illustration artwork={getArtwork(instrument)} />
  ) : (
    <PhotoImage mediaKey={instrument.coverMediaKey} size="thumbnail" />
  );
