import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { Typography } from '@/components/base/Typography';
import { Stat } from '@/components/display/Stat';
import { Card } from '@/components/layout/Card';
import { screenStyles } from '@/components/screen/screenStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { spacing } from '@/theme/theme';

import { FannedCards } from './FannedCards';

export const Onboarding = (): ReactNode => {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isWideWindow = useIsWideWindow();

  return (
    <ScrollView contentContainerStyle={screenStyles.scrollContent}>
      <Stat label="Total value" value={formatMoney(0)} variant="title" />
      <Card style={[styles.card, isWideWindow && styles.wideCard]}>
        <FannedCards />
        <View style={styles.group}>
          <Typography role="heading" variant="heading" align="center">
            Every instrument has a story
          </Typography>
          <Typography color="textMuted" align="center">
            Keep photos, serial numbers and values together. No account needed.
          </Typography>
        </View>
        <View style={[styles.group, styles.actions]}>
          <Button
            label="Add your first instrument"
            onPress={() =>
              navigation.navigate('InstrumentEditor', { mode: 'create' })
            }
          />
          <Button
            label="Import"
            variant="secondary"
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  wideCard: { flexGrow: 1 },
  group: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: { padding: spacing.sm },
});
