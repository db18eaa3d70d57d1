import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Typography } from '@/components/base/Typography';
import { DateField } from '@/components/form/DateField';
import { EditorContent } from '@/components/form/EditorContent';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { InstrumentListRow } from '@/components/records/InstrumentListRow';
import { useSaveSale } from '@/hooks/instrument/useSaveSale';
import { useInstrument } from '@/hooks/records/useInstrument';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { InstrumentSummary } from '@/types/instruments';
import type { StackRouteProps } from '@/types/navigation';
import { createSaleFormSchema } from '@/utils/instrument/sale';

import { MoneyCard } from './MoneyCard';

type SaleFormProps = { instrument: InstrumentSummary };

const SaleForm = ({ instrument }: SaleFormProps): ReactNode => {
  const { purchaseDate, estimatedValueCents } = instrument;
  const isSold = instrument.status === 'sold';
  const { locale } = useServices();
  const { formatMoney, formatMoneyInput } = useFormatters();
  const today = useToday();
  const saveSale = useSaveSale(instrument.id);
  const schema = createSaleFormSchema(locale.decimalSeparator, purchaseDate);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      soldPriceCents: formatMoneyInput(instrument.soldPriceCents),
      soldDate: instrument.soldDate ?? today,
    },
  });
  const { control } = form;
  const draftSale = schema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={isSold ? 'Edit sale' : 'Mark sold'}
      saveLabel={isSold ? 'Save' : 'Mark sold'}
      form={form}
      // Status, price and date are valid only together, so all three are written.
      onSave={sale => saveSale(sale, isSold ? 'Sale saved' : 'Marked as sold')}
    >
      <InstrumentListRow
        instrument={instrument}
        subtitle={
          estimatedValueCents === null
            ? instrument.type.name
            : `Valued at ${formatMoney(estimatedValueCents)}`
        }
      />
      <FieldRow>
        <MoneyField
          autoFocus={!isSold}
          control={control}
          name="soldPriceCents"
          label="Sold price"
        />
        <DateField
          control={control}
          name="soldDate"
          label="Sold date"
          maximumDate={today}
        />
      </FieldRow>
      {draftSale && (
        <MoneyCard
          instrument={{ ...instrument, ...draftSale, soldDate: null }}
        />
      )}
      <Typography variant="caption" color="textMuted">
        A sold item leaves your totals. It keeps its photos and history under
        the Sold filter.
      </Typography>
    </FormScreen>
  );
};

export const SaleEditorScreen = ({
  route,
}: StackRouteProps<'SaleEditor'>): ReactNode => {
  const instrumentQuery = useInstrument(route.params.instrumentId);

  return (
    <EditorContent query={instrumentQuery} recordName="instrument">
      {instrument => <SaleForm instrument={instrument} />}
    </EditorContent>
  );
};
