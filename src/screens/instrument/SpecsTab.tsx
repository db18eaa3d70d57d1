import type { ReactNode } from 'react';

import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { RowGroup } from '@/components/layout/RowGroup';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/store/ServicesContext';
import type { InstrumentSummary } from '@/types/instruments';
import {
  listGeneralSpecs,
  listGuitarSpecs,
  type Spec,
} from '@/utils/instrument/specs';

import { SpecRow } from './SpecRow';

const renderSpec = (spec: Spec) => <SpecRow key={spec.label} {...spec} />;

type SpecsTabProps = { instrument: InstrumentSummary };

export const SpecsTab = ({ instrument }: SpecsTabProps): ReactNode => {
  const { serial } = instrument;
  const { clipboard } = useServices();
  const formatters = useFormatters();
  const showToast = useToast();
  const guitarSpecs = listGuitarSpecs(instrument, formatters);

  const copySerial = (text: string) => {
    clipboard.copyText(text);
    showToast({ message: 'Serial number copied' });
  };

  return (
    <>
      <RowGroup>
        {serial !== null && (
          <Touchable
            aria-label={`Copy serial number ${serial}`}
            onPress={() => copySerial(serial)}
          >
            <SpecRow
              label="Serial number"
              value={serial}
              trailing={<Icon name="content-copy" size={18} color="accent" />}
            />
          </Touchable>
        )}
        {listGeneralSpecs(instrument, formatters).map(renderSpec)}
      </RowGroup>
      {guitarSpecs.length > 0 && (
        <>
          <SectionHeader title="Guitar specs" variant="label" />
          <RowGroup>{guitarSpecs.map(renderSpec)}</RowGroup>
        </>
      )}
    </>
  );
};
