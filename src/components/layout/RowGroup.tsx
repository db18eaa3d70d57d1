import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { Card } from './Card';
import { Divider } from './Divider';

type RowGroupProps = {
  /** `plain` omits the card, for rows inside a sheet or another card. */
  variant?: 'card' | 'plain';
  children: ReactNode;
};

export const RowGroup = ({
  variant = 'card',
  children,
}: RowGroupProps): ReactNode => {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

  return variant === 'card' ? (
    <Card padded={false} style={styles.card}>
      {rows}
    </Card>
  ) : (
    <View>{rows}</View>
  );
};

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.lg } });
