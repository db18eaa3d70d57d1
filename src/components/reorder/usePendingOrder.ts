import { useState } from 'react';

import { useToast } from '@/hooks/useToast';

type PendingOrder = { savedOrder: string; keys: string[] };

export type ItemMove = { fromIndex: number; toIndex: number };

/** Keeps a new order displayed until the order of `items` changes or `onReorder` rejects. */
export const usePendingOrder = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
  onReorder: (items: Item[], move: ItemMove) => unknown,
): { orderedItems: Item[]; saveMove: (move: ItemMove) => Promise<void> } => {
  const showToast = useToast();
  const [pending, setPending] = useState<PendingOrder | null>(null);
  const savedOrder = items.map(getKey).join();
  if (pending && pending.savedOrder !== savedOrder) {
    setPending(null);
  }

  const itemsByKey = new Map(items.map(item => [getKey(item), item]));
  const orderedItems = pending
    ? pending.keys
        .map(key => itemsByKey.get(key))
        .filter(item => item !== undefined)
    : items;

  const saveMove = async (move: ItemMove) => {
    const reorderedItems: Item[] = [...orderedItems];
    const movedItems = reorderedItems.splice(move.fromIndex, 1);
    reorderedItems.splice(move.toIndex, 0, ...movedItems);
    setPending({ savedOrder, keys: reorderedItems.map(getKey) });
    try {
      await onReorder(reorderedItems, move);
    } catch {
      setPending(null);
      showToast({ message: 'Couldn’t save the new order.', variant: 'error' });
    }
  };

  return { orderedItems, saveMove };
};
