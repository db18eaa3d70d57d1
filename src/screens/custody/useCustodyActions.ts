import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useMarkRecovered, useMarkReturned } from '@/hooks/custody/useCustody';
import type { InstrumentSummary } from '@/types/instruments';

/** Returns the menu actions for the loans and missing reports of an owned instrument. */
export const useCustodyActions = ({
  id: instrumentId,
  activeLoanKind,
  activeMissingKind,
}: InstrumentSummary): SheetAction[] => {
  const navigation = useNavigation();
  const markReturned = useMarkReturned(instrumentId);
  const markRecovered = useMarkRecovered(instrumentId);
  const actions: SheetAction[] = [];

  if (activeLoanKind !== null) {
    actions.push({
      label: 'Mark returned',
      icon: 'account-arrow-left-outline',
      onPress: markReturned,
    });
  } else if (activeMissingKind === null) {
    actions.push({
      label: 'Lend',
      subtitle: 'Or leave with a repair shop',
      icon: 'account-arrow-right-outline',
      onPress: () => navigation.navigate('LoanEditor', { instrumentId }),
    });
  }

  if (activeMissingKind !== null) {
    actions.push({
      label: 'Mark recovered',
      icon: 'check-circle-outline',
      onPress: markRecovered,
    });
  } else {
    actions.push({
      label: 'Report lost or stolen',
      icon: 'alert-outline',
      onPress: () =>
        navigation.navigate('MissingReportEditor', { instrumentId }),
    });
  }
  return actions;
};
