import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Typography } from '@/components/base/Typography';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import {
  useDeleteValuation,
  useUpdateValuation,
} from '@/hooks/history/useValuations';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { Valuation } from '@/types/history';
import type { StackRouteProps } from '@/types/navigation';
import { createValuationFormSchema } from '@/utils/history/valuationForm';

import { EntryLoader } from '../EntryLoader';

type ValuationFormProps = { valuation: Valuation };

const ValuationForm = ({ valuation }: ValuationFormProps): ReactNode => {
  const { valueCents, date } = valuation;
  const { locale } = useServices();
  const { formatMoney, formatMoneyInput } = useFormatters();
  const today = useToday();
  const showToast = useToast();
  const updateValuation = useUpdateValuation(valuation);
  const deleteValuation = useDeleteValuation();
  const form = useForm({
    resolver: zodResolver(createValuationFormSchema(locale.decimalSeparator)),
    defaultValues: { valueCents: formatMoneyInput(valueCents), date },
  });
  const { control } = form;

  return (
    <FormScreen
      title="Edit valuation"
      form={form}
      onSave={async fields => {
        await updateValuation(fields);
        showToast({ message: 'Valuation saved' });
      }}
      deleteAction={{
        label: 'Delete valuation',
        confirmation: {
          title: `Delete the ${formatMoney(valueCents)} valuation?`,
          message:
            'The estimated value follows the latest valuation that remains.',
          confirmLabel: 'Delete',
        },
        onDelete: () => deleteValuation(valuation),
      }}
    >
      <FieldRow>
        <MoneyField
          control={control}
          name="valueCents"
          label="Estimated value"
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          maximumDate={today}
        />
      </FieldRow>
      <Typography variant="caption" color="textMuted">
        The latest valuation is the item’s estimated value.
      </Typography>
    </FormScreen>
  );
};

export const ValuationEditorScreen = ({
  route,
}: StackRouteProps<'ValuationEditor'>): ReactNode => (
  <EntryLoader entity="valuation" id={route.params.valuationId}>
    {valuation => <ValuationForm valuation={valuation} />}
  </EntryLoader>
);
