import { applySortOrder } from '@/utils/sortOrder';

const children = [
  { id: 'a', createdAt: 3 },
  { id: 'b', createdAt: 2 },
  { id: 'c', createdAt: 4 },
];

const sortIds = (childIds: string[]) =>
  applySortOrder(children, childIds).map(({ id }) => id);

it('puts unlisted children last, oldest first', () => {
  expect(sortIds(['c'])).toEqual(['c', 'b', 'a']);
});

it('ignores a listed id that has no child', () => {
  expect(sortIds(['a', 'deleted', 'c', 'b'])).toEqual(['a', 'c', 'b']);
});
