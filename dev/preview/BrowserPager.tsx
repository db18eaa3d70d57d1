import {
  type CSSProperties,
  type ReactElement,
  type UIEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import { View } from 'react-native';

import type { PagerProps } from '@/types/platform';

const scrollerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
};

const pageStyle: CSSProperties = {
  display: 'grid',
  gridTemplate: '100% / 100%',
  flex: '0 0 100%',
  overflow: 'hidden',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

export const BrowserPager = ({
  pageIndex,
  onPageChange,
  children,
  style,
}: PagerProps): ReactElement => {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [pageWidth, setPageWidth] = useState(0);

  useLayoutEffect(() => {
    scrollerRef.current?.scrollTo({ left: pageIndex * pageWidth });
  }, [pageIndex, pageWidth]);

  const handleScrollEnd = (event: UIEvent<HTMLDivElement>) => {
    // A resize ends a scroll before `pageWidth` is updated.
    const { scrollLeft, clientWidth } = event.currentTarget;
    const visibleIndex = Math.round(scrollLeft / clientWidth);
    if (clientWidth > 0 && visibleIndex !== pageIndex) {
      onPageChange(visibleIndex);
    }
  };

  return (
    <View
      style={style}
      onLayout={event => setPageWidth(event.nativeEvent.layout.width)}
    >
      <div
        ref={scrollerRef}
        tabIndex={0}
        style={scrollerStyle}
        onScrollEnd={handleScrollEnd}
      >
        {children.map(page => (
          <div key={page.key} style={pageStyle}>
            {page}
          </div>
        ))}
      </div>
    </View>
  );
};
