import { useRef, useState, type ReactNode } from 'react';

import { UpdateValueSheet } from '@/components/records/UpdateValueSheet';
import { CustodySection } from '@/screens/custody/CustodySection';
import type { InstrumentSummary } from '@/types/instruments';

import { DetailActions } from './DetailActions';
import { DetailLayout, type DetailLayoutHandle } from './DetailLayout';
import { DetailOverview } from './DetailOverview';
import { DetailTabs } from './DetailTabs';
import { PhotoCarousel } from './gallery/PhotoCarousel';

type InstrumentDetailProps = { instrument: InstrumentSummary };

export const InstrumentDetail = ({
  instrument,
}: InstrumentDetailProps): ReactNode => {
  const layoutRef = useRef<DetailLayoutHandle>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isValueSheetOpen, setIsValueSheetOpen] = useState(false);
  const openValueSheet = () => setIsValueSheetOpen(true);

  return (
    <>
      <DetailLayout
        ref={layoutRef}
        title={instrument.model}
        actions={
          <DetailActions
            instrument={instrument}
            onUpdateValue={openValueSheet}
          />
        }
        gallery={
          <PhotoCarousel
            instrument={instrument}
            photoIndex={photoIndex}
            onPhotoChange={setPhotoIndex}
          />
        }
        overview={<DetailOverview instrument={instrument} />}
      >
        <CustodySection instrument={instrument} />
        <DetailTabs
          instrument={instrument}
          onUpdateValue={openValueSheet}
          onScrollRequest={distance => layoutRef.current?.scrollBy(distance)}
        />
      </DetailLayout>
      <UpdateValueSheet
        visible={isValueSheetOpen}
        instrument={instrument}
        onClose={() => setIsValueSheetOpen(false)}
      />
    </>
  );
};
