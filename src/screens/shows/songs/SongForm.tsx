import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Deferred } from '@/components/layout/Deferred';
import { useDeleteEntry } from '@/hooks/history/useDeleteEntry';
import { useSongForm } from '@/hooks/shows/useSongForm';
import { useSaveSong } from '@/hooks/shows/useSongs';
import { useToast } from '@/hooks/useToast';
import type { SongFields, SongPreset } from '@/types/shows';
import type { SongFormOutput } from '@/utils/shows/songForm';

import { AmpFields } from './AmpFields';
import { EffectFields } from './EffectFields';
import { InstrumentFields } from './InstrumentFields';

type SongFormProps = {
  /** Null for a song in the library. */
  showId: string | null;
  /** Null for a new song, which starts from `defaults`. */
  preset: SongPreset | null;
  defaults?: Partial<SongFields>;
};

export const SongForm = ({
  showId,
  preset,
  defaults,
}: SongFormProps): ReactNode => {
  const showToast = useToast();
  const saveSong = useSaveSong();
  const deleteSong = useDeleteEntry('song_preset', 'Song deleted');
  const { form, selectInstrument, startNextSong } = useSongForm(
    preset,
    defaults,
  );
  const { control } = form;
  const isLibrarySong = showId === null;

  const saveForm = async ({ saveToLibrary, ...fields }: SongFormOutput) => {
    await saveSong({ showId, initial: preset, fields, saveToLibrary });
    showToast({
      message: saveToLibrary ? 'Saved here and to your library' : 'Song saved',
    });
    return fields;
  };

  return (
    <FormScreen
      title={preset ? 'Edit song' : 'New song'}
      form={form}
      onSave={saveForm}
      secondaryAction={
        preset
          ? undefined
          : { label: 'Save and add another', onSaved: startNextSong }
      }
      deleteAction={
        preset
          ? {
              label: 'Delete song',
              confirmation: {
                title: `Delete ${preset.songTitle}?`,
                message: isLibrarySong
                  ? 'It leaves your library. Shows keep their own copies.'
                  : 'It leaves this setlist. Copies in your library and other shows stay.',
                confirmLabel: 'Delete',
              },
              onDelete: () => deleteSong(preset.id),
            }
          : undefined
      }
    >
      <TextField
        control={control}
        name="songTitle"
        label="Song title"
        autoCapitalize="words"
      />
      <InstrumentFields control={control} onSelect={selectInstrument} />
      <AmpFields control={control} />
      <Deferred>
        <EffectFields control={control} />
        {!isLibrarySong && (
          <SwitchField
            control={control}
            name="saveToLibrary"
            label="Save to library"
            hint="Replaces a library song with the same title and instrument"
          />
        )}
      </Deferred>
    </FormScreen>
  );
};
