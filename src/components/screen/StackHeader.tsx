import { useState, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/base/IconButton';
import { Typography } from '@/components/base/Typography';

import { screenStyles } from './screenStyles';

export type StackHeaderProps = {
  title?: string;
  leading?: 'back' | 'close';
  actions?: ReactNode;
};

export const StackHeader = ({
  title,
  leading = 'back',
  actions,
}: StackHeaderProps): ReactNode => {
  const navigation = useNavigation();
  // Both sides get the same width, which centers the title in the window.
  const [actionsWidth, setActionsWidth] = useState(0);
  const isClose = leading === 'close';

  return (
    <View style={[screenStyles.header, styles.header]}>
      <View style={{ minWidth: actionsWidth }}>
        <IconButton
          icon={isClose ? 'close' : 'chevron-left'}
          label={isClose ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title ? (
        <Typography
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Typography>
      ) : null}
      <View
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
        style={[screenStyles.actions, styles.actions]}
      >
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  title: { flex: 1, minWidth: 0 },
  actions: { minWidth: 44 },
});
