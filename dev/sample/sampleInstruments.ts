import type { AppServices } from '@/services/appServices';
import { createInstruments } from '@/services/repositories/instruments';

import { SAMPLE_AMPS_AND_PEDALS } from './collection/ampsAndPedals';
import { SAMPLE_GUITARS } from './collection/guitars';
import { SAMPLE_OTHER_GEAR } from './collection/otherGear';

export const loadSampleInstruments = ({
  recordStore,
}: AppServices): Promise<void> =>
  recordStore.write(transaction =>
    createInstruments(transaction, [
      ...SAMPLE_GUITARS,
      ...SAMPLE_AMPS_AND_PEDALS,
      ...SAMPLE_OTHER_GEAR,
    ]),
  );
