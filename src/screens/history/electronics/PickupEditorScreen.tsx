import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ChipsField } from '@/components/form/ChipsField';
import { FormScreen } from '@/components/form/FormScreen';
import { SuggestionField } from '@/components/form/SuggestionField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useSaveEntry } from '@/hooks/history/useSaveEntry';
import { useToast } from '@/hooks/useToast';
import type { EntryFields, Pickup } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import {
  COMMON_PICKUP_MAKES,
  formatPickupName,
  PICKUP_POSITION_LABELS,
  PICKUP_POSITIONS,
  pickupFormSchema,
} from '@/utils/history/electronics';

import { EntryLoader } from '../EntryLoader';

const POSITION_OPTIONS = PICKUP_POSITIONS.map(position => ({
  value: position,
  label: PICKUP_POSITION_LABELS[position],
}));

const EMPTY_PICKUP: EntryFields<'pickup'> = {
  position: 'neck',
  make: '',
  model: '',
  active: false,
};

type PickupFormProps = { instrumentId: string; pickup?: Pickup };

const PickupForm = ({ instrumentId, pickup }: PickupFormProps): ReactNode => {
  const showToast = useToast();
  const savePickup = useSaveEntry('pickup');
  const deletePickup = useDeleteEntry('pickup', 'Pickup deleted');
  const form = useForm({
    resolver: zodResolver(pickupFormSchema),
    defaultValues: pickup ?? EMPTY_PICKUP,
  });
  const { control } = form;

  return (
    <FormScreen
      title={pickup ? 'Edit pickup' : 'New pickup'}
      form={form}
      onSave={async fields => {
        await savePickup({ instrumentId, initial: pickup ?? null, fields });
        showToast({ message: 'Pickup saved' });
      }}
      deleteAction={
        pickup && {
          label: 'Delete pickup',
          confirmation: {
            title: `Delete ${formatPickupName(pickup)}?`,
            message: 'This pickup is removed from the instrument.',
            confirmLabel: 'Delete',
          },
          onDelete: () => deletePickup(pickup.id),
        }
      }
    >
      <ChipsField
        control={control}
        name="position"
        label="Position"
        options={POSITION_OPTIONS}
      />
      <SuggestionField
        control={control}
        name="make"
        label="Make"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={COMMON_PICKUP_MAKES}
      />
      <TextField
        control={control}
        name="model"
        label="Model"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SwitchField
        control={control}
        name="active"
        label="Active"
        hint="Powered by a battery"
      />
    </FormScreen>
  );
};

export const PickupEditorScreen = ({
  route,
}: StackRouteProps<'PickupEditor'>): ReactNode => {
  const { instrumentId, pickupId } = route.params;

  return pickupId === undefined ? (
    <PickupForm instrumentId={instrumentId} />
  ) : (
    <EntryLoader entity="pickup" id={pickupId}>
      {pickup => <PickupForm instrumentId={instrumentId} pickup={pickup} />}
    </EntryLoader>
  );
};
