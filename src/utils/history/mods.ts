import { z } from 'zod';

import type { Mod, ModFields } from '@/types/history';
import type { PhotoDraft } from '@/types/photos';
import { calendarDateSchema } from '@/types/records/fields';

import { toPhotoDraft } from '../editor/photoDrafts';
import {
  createMoneySchema,
  createRequiredTextSchema,
  longTextSchema,
} from '../fieldSchemas';
import type { Formatters } from '../formatters';

type ModFormValues = Omit<ModFields, 'costCents'> & { costCents: string };

export const sumModCosts = (mods: Mod[]): number =>
  mods.reduce((totalCents, mod) => totalCents + (mod.costCents ?? 0), 0);

export const createModFormSchema = (
  decimalSeparator: string,
): z.ZodType<ModFields, ModFormValues> =>
  z.object({
    title: createRequiredTextSchema('Enter a title'),
    date: calendarDateSchema,
    costCents: createMoneySchema(decimalSeparator),
    description: longTextSchema,
    photos: z.custom<PhotoDraft[]>(),
  });

export const toModFormValues = (
  mod: Mod | null,
  today: string,
  { formatMoneyInput }: Formatters,
): ModFormValues => ({
  title: mod?.title ?? '',
  date: mod?.date ?? today,
  costCents: formatMoneyInput(mod?.costCents ?? null),
  description: mod?.description ?? '',
  photos: mod?.photos.map(toPhotoDraft) ?? [],
});
