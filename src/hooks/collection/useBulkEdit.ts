import { useFormatters } from '@/hooks/useFormatters';
import { useRecordMutation } from '@/hooks/useRecordMutation';
import { useToast } from '@/hooks/useToast';
import {
  applyBulkEdit,
  revertBulkEdit,
} from '@/services/repositories/bulkEdits';
import type { BulkEdit } from '@/types/collection';

const describeEdit = (edit: BulkEdit, countText: string): string => {
  switch (edit.kind) {
    case 'move':
      return `${countText} moved to ${edit.locationName}`;
    case 'addTag':
      return `${countText} tagged “${edit.tagName}”`;
    case 'removeTag':
      return `“${edit.tagName}” removed from ${countText}`;
    case 'setFavorite':
      return edit.favorite
        ? `${countText} added to favorites`
        : `${countText} removed from favorites`;
  }
};

/** Returns a function that edits all of `ids` in one transaction, and offers to undo it. */
export const useBulkEdit = (
  ids: string[],
): ((edit: BulkEdit) => Promise<void>) => {
  const { formatCount } = useFormatters();
  const showToast = useToast();
  const applyEdit = useRecordMutation((transaction, edit: BulkEdit) =>
    applyBulkEdit(transaction, ids, edit),
  );
  const revertEdit = useRecordMutation(revertBulkEdit);

  return async edit => {
    const replacedFields = await applyEdit(edit);
    showToast({
      message: describeEdit(edit, formatCount(replacedFields.size, 'item')),
      onUndo: () => revertEdit(replacedFields),
    });
  };
};
