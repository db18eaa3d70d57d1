import type { ReactNode } from 'react';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

type TextColumnProps = {
  /** At the default text size. It grows with the font scale. */
  minWidth: number;
  gap?: number;
  children: ReactNode;
};

/** Fills a wrapping row. A sibling that would leave it less than `minWidth` wraps below it. */
export const TextColumn = ({
  minWidth,
  gap,
  children,
}: TextColumnProps): ReactNode => {
  const flexBasis = minWidth * useWindowDimensions().fontScale;

  return <View style={[styles.column, { flexBasis, gap }]}>{children}</View>;
};

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1 } });
