import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/Button';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { useMarkReturned } from '@/hooks/custody/useCustody';
import { useLogBatteryChange } from '@/hooks/history/useElectronics';
import { useSetEstimatedValue } from '@/hooks/records/useSetEstimatedValue';
import type { Reminder } from '@/types/custody';

type ReminderProps = { reminder: Reminder };

export const LoanButtons = ({
  reminder: { instrument, recordId },
}: ReminderProps): ReactNode => {
  const navigation = useNavigation();
  const markReturned = useMarkReturned(instrument.id);

  return (
    <ButtonRow>
      <Button
        label="Extend"
        aria-label={`Extend, ${instrument.name}`}
        variant="secondary"
        onPress={() =>
          navigation.navigate('LoanEditor', {
            instrumentId: instrument.id,
            loanId: recordId,
          })
        }
      />
      <Button
        label="Returned"
        aria-label={`Returned, ${instrument.name}`}
        icon="check"
        variant="tonal"
        onPress={markReturned}
      />
    </ButtonRow>
  );
};

export const BatteryButton = ({
  reminder: { instrument },
}: ReminderProps): ReactNode => {
  const logBatteryChange = useLogBatteryChange(instrument.id);

  return (
    <Button
      label="Changed today"
      aria-label={`Changed today, ${instrument.name}`}
      icon="check"
      variant="tonal"
      onPress={logBatteryChange}
    />
  );
};

const ConfirmValueButton = ({
  reminder: { instrument },
  valueCents,
}: ReminderProps & { valueCents: number }): ReactNode => {
  const confirmValue = useSetEstimatedValue(instrument.id, valueCents);

  return (
    <Button
      label="No change"
      aria-label={`No change, ${instrument.name}`}
      variant="secondary"
      onPress={confirmValue}
    />
  );
};

export const ValueButtons = ({
  reminder,
  onUpdateValue,
}: ReminderProps & { onUpdateValue: () => void }): ReactNode => {
  const { name, estimatedValueCents } = reminder.instrument;

  return (
    <ButtonRow>
      {estimatedValueCents !== null && (
        <ConfirmValueButton
          reminder={reminder}
          valueCents={estimatedValueCents}
        />
      )}
      <Button
        label="Update"
        aria-label={`Update value, ${name}`}
        icon="chart-line"
        variant="tonal"
        onPress={onUpdateValue}
      />
    </ButtonRow>
  );
};
