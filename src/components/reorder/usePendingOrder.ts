import { useState } from 'react';

import { useToast } from '@/hooks/useToast';

type PendingOrder = { savedOrder: string; keys: string[] };

/** Keeps a new order displayed until the order of `items` changes or `onReorder` rejects. */
export const usePendingOrder = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
  onReorder: (items: Item[]) => unknown,
): { orderedItems: Item[]; saveOrder: (items: Item[]) => Promise<void> } => {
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

  const saveOrder = async (reorderedItems: Item[]) => {
    setPending({ savedOrder, keys: reorderedItems.map(getKey) });
    try {
      await onReorder(reorderedItems);
    } catch {
      setPending(null);
      showToast({ message: 'Couldn’t save the new order.', variant: 'error' });
    }
  };

  return { orderedItems, saveOrder };
};
