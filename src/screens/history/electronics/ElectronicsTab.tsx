import type { ReactNode } from 'react';

import { QueryContent } from '@/components/states/QueryContent';
import { useElectronics } from '@/hooks/history/useElectronics';
import type { InstrumentSummary } from '@/types/instruments';
import { canHavePickups } from '@/utils/history/electronics';

import { BatterySection } from './BatterySection';
import { PickupsSection } from './PickupsSection';

type ElectronicsTabProps = { instrument: InstrumentSummary };

export const ElectronicsTab = ({
  instrument,
}: ElectronicsTabProps): ReactNode => {
  const electronicsQuery = useElectronics(instrument.id);

  return (
    <QueryContent query={electronicsQuery}>
      {({ pickups, battery }) => (
        <>
          {(canHavePickups(instrument.type) || pickups.length > 0) && (
            <PickupsSection instrumentId={instrument.id} pickups={pickups} />
          )}
          <BatterySection instrumentId={instrument.id} battery={battery} />
        </>
      )}
    </QueryContent>
  );
};
