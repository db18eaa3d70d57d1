import { Text } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';

import { DragHandle } from '@/components/reorder/DragHandle';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { ScrollLockContext } from '@/components/screen/ScrollLockContext';

import {
  finishAnimations,
  renderComponent,
} from '../support/app/renderComponent';
import { moveRow } from '../support/flows/userActions';

const SongList = ({ titles = ['A', 'B', 'C'], onReorder = jest.fn() }) => (
  <ReorderableList
    items={titles}
    getKey={title => title}
    onReorder={onReorder}
    renderItem={({ item, index, dragProps }) => (
      <>
        <Text>{`${index + 1}. ${item}`}</Text>
        <DragHandle itemName={item} {...dragProps} />
      </>
    )}
  />
);

const moveSong = async (title, actionName) => {
  await moveRow(title, actionName);
  await finishAnimations();
};

const listRows = () =>
  screen.getAllByText(/^\d\./).map(row => row.props.children);

it.each([
  ['moveUp', ['B', 'A', 'C'], 0],
  ['moveDown', ['A', 'C', 'B'], 2],
])('reorders on the %s action', async (actionName, expected, toIndex) => {
  const onReorder = jest.fn();
  renderComponent(<SongList onReorder={onReorder} />);

  await moveSong('B', actionName);

  expect(onReorder).toHaveBeenCalledWith(expected, { fromIndex: 1, toIndex });
});

it('offers only "Move down" on the first item', () => {
  renderComponent(<SongList />);

  expect(screen.getByLabelText('Reorder A')).toHaveProp(
    'accessibilityActions',
    [{ name: 'moveDown', label: 'Move down' }],
  );
});

it('displays the new order before items has changed', async () => {
  renderComponent(<SongList />);

  await moveSong('C', 'moveUp');

  expect(listRows()).toEqual(['1. A', '2. C', '3. B']);
});

it('follows items again once they change', async () => {
  renderComponent(<SongList />);
  await moveSong('C', 'moveUp');

  screen.rerender(<SongList titles={['C', 'B', 'A']} />);
  await finishAnimations();

  expect(listRows()).toEqual(['1. C', '2. B', '3. A']);
});

it('restores the saved order when onReorder rejects', async () => {
  renderComponent(
    <SongList
      onReorder={jest.fn().mockRejectedValue(new Error('SQLITE_FULL'))}
    />,
  );

  await moveSong('C', 'moveUp');

  expect(listRows()).toEqual(['1. A', '2. B', '3. C']);
  expect(screen.getByText('Couldn’t save the new order.')).toBeOnTheScreen();
});

it('locks the enclosing scroll view while a handle is pressed', async () => {
  const setIsScrollLocked = jest.fn();
  renderComponent(
    <ScrollLockContext value={setIsScrollLocked}>
      <SongList />
    </ScrollLockContext>,
  );

  fireEvent(screen.getByLabelText('Reorder A'), 'pressIn');
  fireEvent(screen.getByLabelText('Reorder A'), 'pressOut');

  expect(setIsScrollLocked.mock.calls).toEqual([[true], [false]]);
  await finishAnimations();
});
