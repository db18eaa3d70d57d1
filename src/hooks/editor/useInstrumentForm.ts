import { useMemo } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { EditorFields, EditorSource } from '@/types/editor';
import {
  createInstrumentFormSchema,
  toInstrumentFormValues,
  type InstrumentFormValues,
} from '@/utils/editor/instrumentForm';

type InstrumentFormApi = UseFormReturn<
  InstrumentFormValues,
  unknown,
  EditorFields
>;

export type EditorSectionProps = { form: InstrumentFormApi };

export const useInstrumentForm = ({
  target,
  draft,
}: EditorSource): InstrumentFormApi => {
  const today = useToday();
  const { decimalSeparator } = useServices().locale;
  const instrument = target.kind === 'existing' ? target.instrument : null;
  const soldDate = instrument?.soldDate ?? null;
  const resolver = useMemo(
    () =>
      zodResolver(
        createInstrumentFormSchema({ today, decimalSeparator, soldDate }),
      ),
    [today, decimalSeparator, soldDate],
  );

  return useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: toInstrumentFormValues(
      draft,
      decimalSeparator,
      instrument?.guitarSpecs,
    ),
  });
};
