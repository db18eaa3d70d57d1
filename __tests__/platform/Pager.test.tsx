import { View } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Pager } from '@/platform/Pager';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return createElement('PagerView', { ...props, testID: 'pager' });
  };
});

const onPageChange = jest.fn();

const createPager = (pageIndex, props = {}) => (
  <Pager pageIndex={pageIndex} onPageChange={onPageChange} {...props}>
    <View key="front" />
    <View key="back" />
  </Pager>
);

const swipeToPage = position =>
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: { position },
  });

afterEach(() => jest.clearAllMocks());

it('opens at pageIndex', () => {
  render(createPager(1));

  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1);
});

it('reports the page that a swipe selects', () => {
  render(createPager(0));

  swipeToPage(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

it('scrolls when pageIndex changes', () => {
  render(createPager(0));

  screen.rerender(createPager(1));

  expect(mockSetPage.mock.calls).toEqual([[1]]);
});

it('does not scroll when pageIndex follows a swipe', () => {
  render(createPager(0));

  swipeToPage(1);
  screen.rerender(createPager(1));

  expect(mockSetPage).not.toHaveBeenCalled();
});

it('disables native scrolling when swipeEnabled is false', () => {
  render(createPager(0, { swipeEnabled: false }));

  expect(screen.getByTestId('pager')).toHaveProp('scrollEnabled', false);
});
