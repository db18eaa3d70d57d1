import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { importItems } from '@/services/spreadsheet/importItems';
import type { ProgressOptions } from '@/types/files';
import type { ImportItem } from '@/types/spreadsheet';

type ImportRequest = { items: ImportItem[]; progress: ProgressOptions };

export const useItemImport = (): RecordMutation<ImportRequest> =>
  useRecordMutation((transaction, { items, progress }: ImportRequest) =>
    importItems(transaction, items, progress),
  );
