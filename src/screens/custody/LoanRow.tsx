import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/layout/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Loan } from '@/types/custody';
import { formatLoanTitle, formatPeriod } from '@/utils/custody/custodyText';

type LoanRowProps = { loan: Loan };

export const LoanRow = ({ loan }: LoanRowProps): ReactNode => {
  const { id: loanId, instrumentId, kind, lentDate, returnedDate } = loan;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isOpen = returnedDate === null;

  return (
    <ListRow
      strong={isOpen}
      title={formatLoanTitle(loan)}
      subtitle={formatPeriod(lentDate, returnedDate, formatters)}
      icon={
        kind === 'repair' ? 'wrench-outline' : 'account-arrow-right-outline'
      }
      iconColor={isOpen ? 'accent' : 'textMuted'}
      onPress={() =>
        navigation.navigate('LoanEditor', { instrumentId, loanId })
      }
    />
  );
};
