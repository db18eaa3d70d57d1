import { useRef } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { useRunAction } from '@/hooks/useRunAction';
import { chooseTuningId } from '@/services/repositories/songQueries';
import { useServices } from '@/store/ServicesContext';
import type { InstrumentSummary } from '@/types/instruments';
import type { SongFields, SongPreset } from '@/types/shows';
import {
  songFormSchema,
  toSongFormValues,
  type SongFormOutput,
  type SongFormValues,
} from '@/utils/shows/songForm';

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

export type SongFormControl = Control<SongFormValues, unknown, SongFormOutput>;

type SongForm = {
  form: UseFormReturn<SongFormValues, unknown, SongFormOutput>;
  /** Also sets the instrument's default tuning, unless the user chose one that fits it. */
  selectInstrument: (instrument: InstrumentSummary) => void;
  /** Empties the form, except for the instrument and tuning of `previous`. */
  startNextSong: (previous: SongFields) => void;
};

/** `defaults` prefill the form when `preset` is null. */
export const useSongForm = (
  preset: SongPreset | null,
  defaults: Partial<SongFields> = {},
): SongForm => {
  const { recordStore } = useServices();
  const runAction = useRunAction();
  const defaultTuningIdRef = useRef(defaults.tuningId);
  const form = useForm({
    resolver: zodResolver(songFormSchema),
    defaultValues: toSongFormValues(preset ?? defaults),
  });

  const applyInstrument = async (instrument: InstrumentSummary) => {
    if (instrument.id === form.getValues('instrumentId')) {
      return;
    }
    const currentId = form.getValues('tuningId');
    const chosenId =
      currentId === defaultTuningIdRef.current ? null : currentId;
    const tuningId = await chooseTuningId(recordStore, instrument, chosenId);
    if (tuningId !== chosenId) {
      defaultTuningIdRef.current = tuningId;
    }
    form.setValue('instrumentId', instrument.id, AS_USER_EDIT);
    form.setValue('tuningId', tuningId, AS_USER_EDIT);
    if (instrument.type.strings === null) {
      form.setValue('capo', 0, AS_USER_EDIT);
    }
  };

  return {
    form,
    selectInstrument: instrument =>
      runAction(
        () => applyInstrument(instrument),
        'Couldn’t load this instrument. Try again.',
      ),
    startNextSong: ({ instrumentId, tuningId }) => {
      defaultTuningIdRef.current = tuningId;
      form.reset(toSongFormValues({ instrumentId, tuningId }));
    },
  };
};
