import { useFormatters } from '@/hooks/useFormatters';
import { useUndoableWrite } from '@/hooks/useUndoableWrite';
import { applyBulkEdit } from '@/services/repositories/bulkEdits';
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
  const writeWithUndo = useUndoableWrite();

  return edit =>
    writeWithUndo({
      apply: transaction => applyBulkEdit(transaction, ids, edit),
      message: changedCount =>
        changedCount === 0
          ? 'Nothing to change'
          : describeEdit(edit, formatCount(changedCount, 'item')),
    });
};
