import { View } from 'react-native';

import { fireEventAsync, screen } from '@testing-library/react-native';

import type { PagerProps } from '@/types/platform';

const TEST_ID = 'pager';

/** Renders only the current page. */
export const TestPager = ({ pageIndex, children, style }: PagerProps) => (
  <View testID={TEST_ID} style={style}>
    {children[pageIndex]}
  </View>
);

/** Swipes the topmost pager. */
export const swipeToPage = async (pageIndex: number) => {
  const pagers = await screen.findAllByTestId(TEST_ID);
  await fireEventAsync(pagers[pagers.length - 1], 'pageChange', pageIndex);
};
