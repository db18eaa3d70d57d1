import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SuggestionField } from '@/components/form/SuggestionField';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useSaveBattery } from '@/hooks/history/useElectronics';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { Battery } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import {
  batteryFormSchema,
  COMMON_BATTERY_TYPES,
} from '@/utils/history/electronics';

import { EntryLoader } from '../EntryLoader';

type BatteryFormProps = { instrumentId: string; battery?: Battery };

const BatteryForm = ({
  instrumentId,
  battery,
}: BatteryFormProps): ReactNode => {
  const today = useToday();
  const showToast = useToast();
  const saveBattery = useSaveBattery();
  const deleteBattery = useDeleteEntry('battery', 'Battery deleted');
  const form = useForm({
    resolver: zodResolver(batteryFormSchema),
    defaultValues: {
      type: battery?.type ?? '',
      changedDate: battery?.changedDate ?? today,
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={battery ? 'Edit battery' : 'New battery'}
      form={form}
      onSave={async fields => {
        await saveBattery({ instrumentId, initial: battery ?? null, fields });
        showToast({ message: 'Battery saved' });
      }}
      deleteAction={
        battery && {
          label: 'Delete battery',
          confirmation: {
            title: `Delete the ${battery.type} battery?`,
            message: 'You will no longer be reminded to change it.',
            confirmLabel: 'Delete',
          },
          onDelete: () => deleteBattery(battery.id),
        }
      }
    >
      <SuggestionField
        control={control}
        name="type"
        label="Battery type"
        autoCorrect={false}
        suggestions={COMMON_BATTERY_TYPES}
      />
      <DateField
        control={control}
        name="changedDate"
        label="Last changed"
        hint="A badge appears after 6 months"
        maximumDate={today}
      />
    </FormScreen>
  );
};

export const BatteryEditorScreen = ({
  route,
}: StackRouteProps<'BatteryEditor'>): ReactNode => {
  const { instrumentId, batteryId } = route.params;

  return batteryId === undefined ? (
    <BatteryForm instrumentId={instrumentId} />
  ) : (
    <EntryLoader entity="battery" id={batteryId}>
      {battery => <BatteryForm instrumentId={instrumentId} battery={battery} />}
    </EntryLoader>
  );
};
