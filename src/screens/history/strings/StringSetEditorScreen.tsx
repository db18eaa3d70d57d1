import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { StepperField } from '@/components/form/StepperField';
import { SuggestionField } from '@/components/form/SuggestionField';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import {
  useSaveStringSet,
  useStringSuggestions,
} from '@/hooks/history/useStrings';
import { useStringSetEditorData } from '@/hooks/history/useStringSetEditorData';
import { useTunings } from '@/hooks/records/useTunings';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { StringSetEditorData } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import { MAX_STRING_COUNT } from '@/utils/fieldSchemas';
import {
  createStringSetFormSchema,
  toStringSetFormValues,
} from '@/utils/history/stringSetForm';
import {
  formatStringSetName,
  listCommonGauges,
  listCommonStringBrands,
} from '@/utils/history/stringSets';

import { TuningFields } from './TuningFields';

type StringSetFormProps = { data: StringSetEditorData };

const StringSetForm = ({ data }: StringSetFormProps): ReactNode => {
  const { instrumentId, layout, editedSet } = data;
  const today = useToday();
  const showToast = useToast();
  const saveStringSet = useSaveStringSet();
  const deleteStringSet = useDeleteEntry('string_set', 'String set deleted');
  const { data: recentValues = { brands: [], gauges: [] } } =
    useStringSuggestions(instrumentId);
  // The tuning editor opens above this form and can change the list.
  const { data: tunings = data.tunings } = useTunings();
  const form = useForm({
    resolver: zodResolver(createStringSetFormSchema(tunings)),
    defaultValues: toStringSetFormValues(data, today),
  });
  const { control } = form;

  return (
    <FormScreen
      title={editedSet ? 'Edit strings' : 'New strings'}
      form={form}
      onSave={async fields => {
        await saveStringSet({ instrumentId, initial: editedSet, fields });
        showToast({ message: 'Strings saved' });
      }}
      deleteAction={
        editedSet
          ? {
              label: 'Delete string set',
              confirmation: {
                title: `Delete ${formatStringSetName(editedSet)}?`,
                message: 'This set is removed from the string history.',
                confirmLabel: 'Delete',
              },
              onDelete: () => deleteStringSet(editedSet.id),
            }
          : undefined
      }
    >
      <SuggestionField
        control={control}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={[
          ...recentValues.brands,
          ...listCommonStringBrands(layout.family),
        ]}
      />
      <SuggestionField
        control={control}
        name="gauge"
        label="Gauge"
        autoCorrect={false}
        suggestions={[
          ...recentValues.gauges,
          ...listCommonGauges(layout.family, layout.count),
        ]}
      />
      <FieldRow>
        <StepperField
          control={control}
          name="stringCount"
          label="String count"
          min={1}
          max={MAX_STRING_COUNT}
        />
        <DateField
          control={control}
          name="installedDate"
          label="Installed"
          maximumDate={today}
        />
      </FieldRow>
      <TuningFields form={form} tunings={tunings} family={layout.family} />
    </FormScreen>
  );
};

export const StringSetEditorScreen = ({
  route,
}: StackRouteProps<'StringSetEditor'>): ReactNode => {
  const { instrumentId, stringSetId } = route.params;
  const dataQuery = useStringSetEditorData(instrumentId, stringSetId);

  return (
    <EditorContent query={dataQuery} recordName="string set">
      {data => <StringSetForm data={data} />}
    </EditorContent>
  );
};
