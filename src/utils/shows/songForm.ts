import { z } from 'zod';

import { songPresetSchema } from '@/types/records/planning';
import type { SongFields } from '@/types/shows';

import { removeDuplicates } from '../collections';
import { createRequiredTextSchema, shortTextSchema } from '../fieldSchemas';
import { getNameKey } from '../searchText';

/** The limit for amp settings and for effects. It keeps a preset below the sync size limit. */
export const MAX_ROW_COUNT = 24;

export const COMMON_AMP_KEYS = [
  'Gain',
  'Bass',
  'Mid',
  'Treble',
  'Presence',
  'Volume',
  'Master',
  'Reverb',
  'Channel',
];

const ampSettingSchema = z
  .object({ key: shortTextSchema, value: shortTextSchema })
  .refine(({ key, value }) => key !== '' || value === '', {
    path: ['key'],
    error: 'Name the setting',
  })
  .refine(({ key, value }) => key === '' || value !== '', {
    path: ['value'],
    error: 'Enter a value',
  });

const effectSchema = z
  .object({ name: shortTextSchema, settings: shortTextSchema })
  .refine(({ name, settings }) => name !== '' || settings === '', {
    path: ['name'],
    error: 'Name the effect',
  });

/** Blank rows are dropped. */
export const songFormSchema = z.object({
  songTitle: createRequiredTextSchema('Enter the song title'),
  instrumentId: z.string().nullable().pipe(z.string('Choose an instrument')),
  tuningId: songPresetSchema.shape.tuningId,
  capo: songPresetSchema.shape.capo,
  ampSettings: z
    .array(ampSettingSchema)
    .transform(rows => rows.filter(row => row.key !== '')),
  effects: z
    .array(effectSchema)
    .transform(rows => rows.filter(row => row.name !== '')),
  saveToLibrary: z.boolean(),
});

export type SongFormValues = z.input<typeof songFormSchema>;

export type SongFormOutput = z.output<typeof songFormSchema>;

export const toSongFormValues = (
  fields: Partial<SongFields>,
): SongFormValues => ({
  songTitle: fields.songTitle ?? '',
  instrumentId: fields.instrumentId ?? null,
  tuningId: fields.tuningId ?? null,
  capo: fields.capo ?? 0,
  ampSettings: fields.ampSettings ?? [],
  effects: fields.effects ?? [],
  saveToLibrary: false,
});

export const listUnusedNames = (
  names: string[],
  usedNames: string[],
): string[] => {
  const usedKeys = new Set(usedNames.map(getNameKey));
  return removeDuplicates(names).filter(
    name => !usedKeys.has(getNameKey(name)),
  );
};
