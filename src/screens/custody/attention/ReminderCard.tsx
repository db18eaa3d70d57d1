import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/layout/Card';
import { InstrumentListRow } from '@/components/records/InstrumentListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { Reminder } from '@/types/custody';
import { describeReminder } from '@/utils/custody/custodyText';

import { BatteryButton, LoanButtons, ValueButtons } from './ReminderButtons';

type ReminderCardProps = { reminder: Reminder; onUpdateValue: () => void };

export const ReminderCard = ({
  reminder,
  onUpdateValue,
}: ReminderCardProps): ReactNode => {
  const { kind, instrument } = reminder;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const isWide = useIsWideWindow();

  return (
    <Card padded={false} style={[styles.card, isWide && styles.wideCard]}>
      <View style={isWide && styles.pane}>
        <InstrumentListRow
          instrument={instrument}
          subtitle={describeReminder(reminder, today, formatters)}

          chevron={!isWide}
          onPress={() =>
            navigation.navigate('InstrumentDetail', {
              instrumentId: instrument.id,
            })
          }
        />
      </View>
      <View style={isWide && styles.pane}>
        {kind === 'loan' && <LoanButtons reminder={reminder} />}
        {kind === 'battery' && <BatteryButton reminder={reminder} />}
        {kind === 'value' && (
          <ValueButtons reminder={reminder} onUpdateValue={onUpdateValue} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  pane: { flex: 1 },
});
