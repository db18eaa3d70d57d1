import type { ReactNode } from 'react';

import { Modal, StyleSheet, View } from 'react-native';

import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/base/IconButton';
import { Typography } from '@/components/base/Typography';
import { screenStyles } from '@/components/screen/screenStyles';
import { useTheme } from '@/hooks/useTheme';
import type { InstrumentType } from '@/types/instruments';

import { TypeBrowser } from './TypeBrowser';

const TITLE = 'Choose a type';

type TypePickerProps = {
  visible: boolean;
  selectedTypeId: string | null;
  /** `onClose` follows each selection. */
  onSelect: (type: InstrumentType) => void;
  onClose: () => void;
};

export const TypePicker = ({
  visible,
  selectedTypeId,
  onSelect,
  onClose,
}: TypePickerProps): ReactNode => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  const selectType = (type: InstrumentType) => {
    onSelect(type);
    onClose();
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      visible={visible}
      animationType="slide"
      backdropColor={colors.background}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[screenStyles.fill, frameStyle]}
      >
        <KeyboardAvoidingView behavior="padding" style={screenStyles.fill}>
          <View style={screenStyles.header}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            <Typography
              role="heading"
              variant="subheading"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={screenStyles.fill}
            >
              {TITLE}
            </Typography>
            <View style={styles.headerSpacer} />
          </View>
          <TypeBrowser selectedTypeId={selectedTypeId} onSelect={selectType} />
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({ headerSpacer: { width: 44 } });
