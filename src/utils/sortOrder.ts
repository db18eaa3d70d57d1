type SortableChild = { id: string; createdAt: number };

/** Orders `children` by `childIds`. Unlisted children follow, oldest first. */
export const applySortOrder = <Child extends SortableChild>(
  children: Child[],
  childIds: string[] = [],
): Child[] => {
  const indexes = new Map(childIds.map((id, index) => [id, index]));
  const getIndex = (child: Child) => indexes.get(child.id) ?? childIds.length;
  return [...children].sort(
    (first, second) =>
      getIndex(first) - getIndex(second) ||
      first.createdAt - second.createdAt ||
      (first.id < second.id ? -1 : 1),
  );
};
