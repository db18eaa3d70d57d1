import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/base/Button';
import { MoneyField } from '@/components/form/MoneyField';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { useRevalueInstrument } from '@/hooks/instrument/useRevalueInstrument';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/store/ServicesContext';
import type { InstrumentSummary } from '@/types/instruments';
import { toCalendarDate } from '@/utils/dates';
import { createValueSchema } from '@/utils/history/valuationForm';

import { InstrumentListRow } from './InstrumentListRow';

type UpdateValueFormProps = {
  instrument: InstrumentSummary;
  onSaved: () => void;
};

const UpdateValueForm = ({
  instrument,
  onSaved,
}: UpdateValueFormProps): ReactNode => {
  const { estimatedValueCents, estimatedValueUpdatedAt } = instrument;
  const { locale } = useServices();
  const { formatDate, formatMoney, formatMoneyInput } = useFormatters();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const revalueInstrument = useRevalueInstrument(instrument.id);
  const form = useForm({
    resolver: zodResolver(
      z.object({ valueCents: createValueSchema(locale.decimalSeparator) }),
    ),
    defaultValues: { valueCents: formatMoneyInput(estimatedValueCents) },
  });

  const saveValue = form.handleSubmit(async ({ valueCents }) => {
    try {
      await revalueInstrument(valueCents);
      showToast({ message: `Value updated to ${formatMoney(valueCents)}` });
      onSaved();
    } catch {
      form.setError('valueCents', { message: 'Couldn’t save. Try again.' });
    }
  });

  return (
    <>
      <InstrumentListRow
        instrument={instrument}
        subtitle={
          estimatedValueUpdatedAt === null
            ? 'Not valued yet'
            : `Last valued ${formatDate(toCalendarDate(estimatedValueUpdatedAt))}`
        }
      />
      <MoneyField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="valueCents"
        label="Estimated value"
        hint="What it would sell for today"
        returnKeyType="done"
        onSubmitEditing={() => runTask(saveValue)}
      />
      <Button
        label="Save"
        busy={isRunning}
        onPress={() => runTask(saveValue)}
      />
    </>
  );
};

type UpdateValueSheetProps = Omit<SheetProps, 'title'> & {
  instrument: InstrumentSummary;
};

export const UpdateValueSheet = ({
  instrument,
  ...sheetProps
}: UpdateValueSheetProps): ReactNode => (
  <BottomSheet
    {...sheetProps}
    title="Update value"
    headerAction={{ label: 'Cancel', onPress: sheetProps.onClose }}
  >
    <UpdateValueForm instrument={instrument} onSaved={sheetProps.onClose} />
  </BottomSheet>
);
