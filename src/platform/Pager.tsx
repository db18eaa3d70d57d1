import { type ReactElement, useEffect, useRef, useState } from 'react';

import PagerView, {
  type PagerViewOnPageSelectedEvent,
  type PagerViewRef,
} from 'react-native-pager-view';

import type { PagerProps } from '@/types/platform';

export const Pager = ({
  pageIndex,
  onPageChange,
  swipeEnabled = true,
  children,
  style,
}: PagerProps): ReactElement => {
  const pagerRef = useRef<PagerViewRef>(null);
  const nativePageIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    // After a swipe the indexes are equal, and setPage would interrupt the next gesture.
    if (pageIndex !== nativePageIndexRef.current) {
      nativePageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  const handlePageSelected = ({
    nativeEvent,
  }: PagerViewOnPageSelectedEvent) => {
    nativePageIndexRef.current = nativeEvent.position;
    onPageChange(nativeEvent.position);
  };

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
      scrollEnabled={swipeEnabled}
      style={style}
    >
      {children}
    </PagerView>
  );
};
