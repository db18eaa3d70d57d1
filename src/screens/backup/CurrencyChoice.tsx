import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/base/Typography';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import type { Theme } from '@/theme/theme';
import type { CurrencyComparison } from '@/types/backup';

const TITLE = 'Which currency?';
const EXAMPLE_CENTS = 10_000;

type CurrencyChoiceProps = {
  currency: CurrencyComparison;
  selectedCode: string | null;
  onSelect: (code: string) => void;
};

export const CurrencyChoice = ({
  currency: { deviceCode, backupCode },
  selectedCode,
  onSelect,
}: CurrencyChoiceProps): ReactNode => {
  const styles = useThemedStyles(createStyles);
  const { formatMoney } = useFormatters();
  const deviceAmount = formatMoney(EXAMPLE_CENTS, deviceCode);
  const backupAmount = formatMoney(EXAMPLE_CENTS, backupCode);

  const renderOption = (code: string, consequence: string) => (
    <ListRow
      role="radio"
      checked={code === selectedCode}
      icon={code === selectedCode ? 'radiobox-marked' : 'radiobox-blank'}
      iconColor={code === selectedCode ? 'accent' : 'outline'}
      title={`Use ${code}`}
      subtitle={consequence}
      onPress={() => onSelect(code)}
    />
  );

  return (
    <Card style={[styles.card, selectedCode === null && styles.unanswered]}>
      <Typography role="heading" variant="bodyStrong">
        {TITLE}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {`This device uses ${deviceCode} and the backup uses ${backupCode}. Tonecase keeps one currency and doesn’t convert amounts.`}
      </Typography>
      <View role="radiogroup" aria-label={TITLE}>
        <RowGroup variant="plain">
          {renderOption(
            deviceCode,
            `${backupAmount} in the backup becomes ${deviceAmount}`,
          )}
          {renderOption(
            backupCode,
            `${deviceAmount} on this device becomes ${backupAmount}`,
          )}
        </RowGroup>
      </View>
    </Card>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.xs },
    unanswered: { borderColor: colors.accent },
  });
