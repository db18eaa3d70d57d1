import type { ReactNode } from 'react';

import { QuestionCard } from '@/components/controls/QuestionCard';
import { useFormatters } from '@/hooks/useFormatters';
import type { CurrencyComparison } from '@/types/backup';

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
  const { formatMoney } = useFormatters();
  const deviceAmount = formatMoney(EXAMPLE_CENTS, deviceCode);
  const backupAmount = formatMoney(EXAMPLE_CENTS, backupCode);

  return (
    <QuestionCard
      title="Which currency?"
      detail={`This device uses ${deviceCode} and the backup uses ${backupCode}. Tonecase keeps one currency and doesn’t convert amounts.`}
      options={[
        {
          answer: deviceCode,
          title: `Use ${deviceCode}`,
          subtitle: `${backupAmount} in the backup becomes ${deviceAmount}`,
        },
        {
          answer: backupCode,
          title: `Use ${backupCode}`,
          subtitle: `${deviceAmount} on this device becomes ${backupAmount}`,
        },
      ]}
      selectedAnswer={selectedCode}
      onAnswer={onSelect}
    />
  );
};
