import type { AppServices } from '@/services/appServices';
import { updateInstrument } from '@/services/repositories/instruments';
import { saveCustomType } from '@/services/repositories/instrumentTypes';

export const loadSampleCustomTypes = ({
  recordStore,
}: AppServices): Promise<void> =>
  recordStore.write(async transaction => {
    const type = await saveCustomType(transaction, {
      initial: null,
      fields: { name: 'Compressor', category: 'studio', isGuitarLike: false },
    });
    await updateInstrument(transaction, 'dbx-160a', { typeId: type.id });
  });
