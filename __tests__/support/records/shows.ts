import type { AppServices } from '@/services/appServices';
import { saveRecord } from '@/services/database/recordWrites';
import { appendSongs, saveSong } from '@/services/repositories/songWrites';
import type { Show, SongFields } from '@/types/shows';
import { createId } from '@/utils/ids';

import { createServicesWithInstruments } from './instruments';

type Services = Pick<AppServices, 'recordStore'>;

/** Returns services whose collection has the ids `strat`, `les-paul`, `bass` and `keys`. */
export const createShowServices = () =>
  createServicesWithInstruments([
    { id: 'strat', model: 'Stratocaster', locationName: 'Studio' },
    { id: 'les-paul', model: 'Les Paul' },
    { id: 'bass', model: 'Precision', typeId: 'bass' },
    { id: 'keys', model: 'Juno', typeId: 'keys' },
  ]);

export const buildSongFields = (
  overrides: Partial<SongFields> = {},
): SongFields => ({
  songTitle: 'Northbound',
  instrumentId: 'strat',
  tuningId: 'guitar-6-standard',
  capo: 0,
  ampSettings: [],
  effects: [],
  ...overrides,
});

/** Returns the new show's id. */
export const insertShow = (
  { recordStore }: Services,
  overrides: Partial<Show> = {},
  songs: Partial<SongFields>[] = [],
) =>
  recordStore.write(async transaction => {
    const show: Show = {
      id: createId(),
      title: 'Winter tour',
      date: '2027-02-12',
      time: '20:30',
      venue: 'The Lantern Room',
      status: 'planned',
      notes: '',
      createdAt: transaction.now,
      ...overrides,
    };
    await saveRecord(transaction, 'show', show);
    await appendSongs(transaction, show.id, songs.map(buildSongFields));
    return show.id;
  });

export const insertLibrarySong = (
  { recordStore }: Services,
  overrides: Partial<SongFields> = {},
) =>
  recordStore.write(transaction =>
    saveSong(transaction, {
      showId: null,
      initial: null,
      fields: buildSongFields(overrides),
      saveToLibrary: false,
    }),
  );
