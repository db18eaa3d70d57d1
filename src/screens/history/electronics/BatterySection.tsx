import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { AddRow } from '@/components/layout/AddRow';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useLogBatteryChange } from '@/hooks/history/useElectronics';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/theme';
import type { Battery } from '@/types/history';
import { isBatteryDue } from '@/utils/battery';
import { formatElapsedTime } from '@/utils/history/elapsedTime';
import { joinWithDots } from '@/utils/text';

type BatteryStatusProps = { battery: Battery; onEdit: () => void };

const BatteryStatus = ({ battery, onEdit }: BatteryStatusProps): ReactNode => {
  const { instrumentId, type, changedDate } = battery;
  const formatters = useFormatters();
  const today = useToday();
  const logBatteryChange = useLogBatteryChange(instrumentId);
  const isDue = isBatteryDue(changedDate, today);
  const age = formatElapsedTime(changedDate, today, formatters);

  return (
    <>
      <ListRow
        title={type}
        subtitle={joinWithDots([
          `Changed ${formatters.formatDate(changedDate)}`,
          age && `${age} ago`,
        ])}
        icon={isDue ? 'battery-alert-variant-outline' : 'battery-high'}
        iconColor={isDue ? 'warning' : 'positive'}
        onPress={onEdit}
      />
      {changedDate !== today && (
        <Button
          label="Changed today"
          icon="check"
          variant={isDue ? 'tonal' : 'secondary'}
          onPress={logBatteryChange}
          style={styles.button}
        />
      )}
    </>
  );
};

type BatterySectionProps = { instrumentId: string; battery: Battery | null };

export const BatterySection = ({
  instrumentId,
  battery,
}: BatterySectionProps): ReactNode => {
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate('BatteryEditor', {
      instrumentId,
      batteryId: battery?.id,
    });

  return (
    <>
      <SectionHeader title="Battery" variant="label" />
      <Card padded={false} style={styles.card}>
        {battery ? (
          <BatteryStatus battery={battery} onEdit={openEditor} />
        ) : (
          <AddRow
            title="Add battery"
            subtitle="A badge reminds you after 6 months"

            onPress={openEditor}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  button: { marginBottom: spacing.lg },
});
