import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { useResolveCurrencyConflict } from '@/hooks/account/useResolveCurrencyConflict';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunAction } from '@/hooks/useRunAction';
import type { CurrencyConflict } from '@/types/sync';

import { IconHeading } from './IconHeading';

const EXAMPLE_CENTS = 10_000;

type CurrencyQuestionProps = { conflict: CurrencyConflict };

export const CurrencyQuestion = ({
  conflict,
}: CurrencyQuestionProps): ReactNode => {
  const { accountCode, deviceCode } = conflict;
  const { formatMoney } = useFormatters();
  const resolveConflict = useResolveCurrencyConflict(conflict);
  const runAction = useRunAction();
  const accountAmount = formatMoney(EXAMPLE_CENTS, accountCode);
  const deviceAmount = formatMoney(EXAMPLE_CENTS, deviceCode);

  return (
    <>
      <IconHeading
        icon="cash-multiple"
        title="Which currency?"
        message={`Your account uses ${accountCode} and this device uses ${deviceCode}. Tonecase keeps one currency and doesn’t convert amounts, so sync is paused until you choose.`}
      />
      <RowGroup>
        <ListRow
          strong
          icon="cloud-outline"
          title={`Use ${accountCode}`}
          subtitle={`${deviceAmount} on this device becomes ${accountAmount}`}
          onPress={() => runAction(() => resolveConflict(accountCode))}
        />
        <ListRow
          strong
          icon="cellphone"
          title={`Use ${deviceCode}`}
          subtitle={`${accountAmount} in your account becomes ${deviceAmount}`}
          onPress={() => runAction(() => resolveConflict(deviceCode))}
        />
      </RowGroup>
    </>
  );
};
