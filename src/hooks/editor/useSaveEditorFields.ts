import {
  useRecordMutation,
  type RecordMutation,
} from '@/hooks/useRecordMutation';
import { saveEditorFields } from '@/services/repositories/editorSave';
import { useServices } from '@/store/ServicesContext';
import type { EditorFields, EditorSource } from '@/types/editor';

/** The mutation resolves to the instrument's id. */
export const useSaveEditorFields = (
  source: EditorSource,
): RecordMutation<EditorFields, string> => {
  const { fileStorage } = useServices();
  return useRecordMutation((transaction, fields: EditorFields) =>
    saveEditorFields(transaction, fileStorage, source, fields),
  );
};
