import { z } from 'zod';

import type { EditorFields, InstrumentDraft } from '@/types/editor';
import type { PhotoDraft } from '@/types/photos';
import {
  conditionSchema,
  ratingSchema,
  type GuitarSpecs,
} from '@/types/records/catalog';
import { calendarDateSchema } from '@/types/records/fields';
import {
  createMoneySchema,
  createYearSchema,
  fretCountSchema,
  longTextSchema,
  modelSchema,
  optionalTextSchema,
  scaleLengthSchema,
  stringCountSchema,
} from '@/utils/fieldSchemas';
import { isPurchaseBeforeSale } from '@/utils/instrument/sale';
import { formatMoneyInput } from '@/utils/money';

export const MAX_PHOTO_COUNT = 12;

const guitarSpecsFormSchema = z.object({
  scaleLengthInches: scaleLengthSchema,
  stringCount: stringCountSchema,
  fretCount: fretCountSchema,
  bodyWood: optionalTextSchema,
  neck: optionalTextSchema,
  pickupConfiguration: optionalTextSchema,
});

type FormContext = {
  today: string;
  decimalSeparator: string;
  soldDate: string | null;
};

const createFieldsSchema = ({
  today,
  decimalSeparator,
  soldDate,
}: FormContext) =>
  z.object({
    photos: z.custom<PhotoDraft[]>(),
    typeId: z.string().nullable().pipe(z.string('Choose the type')),
    brandName: z.string().nullable(),
    model: modelSchema,
    year: createYearSchema(today),
    serial: optionalTextSchema,
    purchasePriceCents: createMoneySchema(decimalSeparator),
    estimatedValueCents: createMoneySchema(decimalSeparator),
    purchaseDate: calendarDateSchema
      .nullable()
      .refine(
        purchaseDate => isPurchaseBeforeSale(purchaseDate, soldDate),
        'Choose a date on or before the sold date',
      ),
    guitarSpecs: guitarSpecsFormSchema.nullable(),
    color: optionalTextSchema,
    condition: conditionSchema.nullable(),
    locationName: z.string().nullable(),
    tagNames: z.array(z.string()),
    rating: ratingSchema,
    favorite: z.boolean(),
    notes: longTextSchema,
  });

/** `guitarSpecs` keeps its text while `hasGuitarSpecs` is false, in case the type changes back. */
export type InstrumentFormValues = Omit<
  z.input<ReturnType<typeof createFieldsSchema>>,
  'guitarSpecs'
> & {
  hasGuitarSpecs: boolean;
  guitarSpecs: z.input<typeof guitarSpecsFormSchema>;
};

/** Hidden guitar specs are neither validated nor saved. */
export const createInstrumentFormSchema = (
  context: FormContext,
): z.ZodType<EditorFields, InstrumentFormValues> =>
  z.preprocess(
    ({ hasGuitarSpecs, guitarSpecs, ...values }: InstrumentFormValues) => ({
      ...values,
      guitarSpecs: hasGuitarSpecs ? guitarSpecs : null,
    }),
    createFieldsSchema(context),
  );

/** `storedSpecs` fill the hidden guitar specs of a draft whose type has none. */
export const toInstrumentFormValues = (
  draft: InstrumentDraft,
  decimalSeparator: string,
  storedSpecs: GuitarSpecs | null = null,
): InstrumentFormValues => {
  const guitarSpecs = draft.guitarSpecs ?? storedSpecs;
  const formatNumber = (value: number | null | undefined) =>
    String(value ?? '').replace('.', decimalSeparator);
  const formatAmount = (cents: number | null) =>
    formatMoneyInput(cents, decimalSeparator);

  return {
    ...draft,
    year: formatNumber(draft.year),
    serial: draft.serial ?? '',
    color: draft.color ?? '',
    purchasePriceCents: formatAmount(draft.purchasePriceCents),
    estimatedValueCents: formatAmount(draft.estimatedValueCents),
    hasGuitarSpecs: draft.guitarSpecs !== null,
    guitarSpecs: {
      scaleLengthInches: formatNumber(guitarSpecs?.scaleLengthInches),
      stringCount: formatNumber(guitarSpecs?.stringCount),
      fretCount: formatNumber(guitarSpecs?.fretCount),
      bodyWood: guitarSpecs?.bodyWood ?? '',
      neck: guitarSpecs?.neck ?? '',
      pickupConfiguration: guitarSpecs?.pickupConfiguration ?? '',
    },
  };
};
