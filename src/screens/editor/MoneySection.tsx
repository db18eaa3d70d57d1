import type { ReactNode } from 'react';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/MoneyField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { EditorSectionProps } from '@/hooks/editor/useInstrumentForm';
import { useToday } from '@/hooks/useToday';

export const MoneySection = ({
  form: { control },
}: EditorSectionProps): ReactNode => {
  const today = useToday();

  return (
    <>
      <SectionHeader title="Money" />
      <FieldRow>
        <MoneyField
          control={control}
          name="purchasePriceCents"
          label="Purchase price"
          placeholder="Optional"
        />
        <MoneyField
          control={control}
          name="estimatedValueCents"
          label="Estimated value"
          placeholder="Optional"
        />
      </FieldRow>
      <DateField
        clearable
        control={control}
        name="purchaseDate"
        label="Purchase date"
        maximumDate={today}
      />
    </>
  );
};
