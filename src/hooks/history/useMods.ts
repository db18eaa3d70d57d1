import type { UseQueryResult } from '@tanstack/react-query';

import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { deleteMod, listMods, saveMod } from '@/services/repositories/mods';
import { useServices } from '@/store/ServicesContext';
import type { Mod, ModEdit } from '@/types/history';

const MOD_TABLES = ['customization', 'photo'] as const;

export const useMods = (instrumentId: string): UseQueryResult<Mod[]> =>
  useRecordQuery({
    queryKey: ['mods', instrumentId],
    tables: MOD_TABLES,
    read: reader => listMods(reader, instrumentId),
  });

/** The data is null when the mod no longer exists. */
export const useMod = (
  instrumentId: string,
  modId: string,
): UseQueryResult<Mod | null> =>
  useRecordQuery({
    queryKey: ['mod', instrumentId, modId],
    tables: MOD_TABLES,
    read: async reader => {
      const mods = await listMods(reader, instrumentId);
      return mods.find(mod => mod.id === modId) ?? null;
    },
  });

export const useSaveMod = (): RecordMutation<ModEdit> => {
  const { fileStorage } = useServices();
  return useRecordMutation((transaction, edit: ModEdit) =>
    saveMod(transaction, fileStorage, edit),
  );
};

export const useDeleteMod = (): ((mod: Mod) => Promise<void>) => {
  const writeWithUndo = useUndoableWrite();
  return mod =>
    writeWithUndo({
      apply: transaction => deleteMod(transaction, mod),
      message: 'Mod deleted',
    });
};
