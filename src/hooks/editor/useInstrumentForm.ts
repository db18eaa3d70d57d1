import { useMemo } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useToday } from '@/hooks/useToday';
import { useServices } from '@/store/ServicesContext';
import type { EditorFields, InstrumentDraft } from '@/types/editor';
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

export const useInstrumentForm = (
  draft: InstrumentDraft,
): InstrumentFormApi => {
  const today = useToday();
  const { decimalSeparator } = useServices().locale;
  const resolver = useMemo(
    () => zodResolver(createInstrumentFormSchema(today, decimalSeparator)),
    [today, decimalSeparator],
  );

  return useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: toInstrumentFormValues(draft, decimalSeparator),
  });
};
