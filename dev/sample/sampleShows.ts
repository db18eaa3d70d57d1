import { addDays } from 'date-fns/addDays';

import type { AppServices } from '@/services/appServices';
import { saveRecord, saveRecords } from '@/services/database/recordWrites';
import { savePackingCheck } from '@/services/repositories/shows';
import { appendSongs } from '@/services/repositories/songWrites';
import type { Show, SongFields } from '@/types/shows';
import { toCalendarDate } from '@/utils/dates';
import { createId } from '@/utils/ids';

import { ACOUSTIC_SONGS, TOUR_SONGS, WEDDING_SONGS } from './shows/songs';

type SampleShow = Pick<Show, 'id' | 'title' | 'venue' | 'time'> &
  Partial<Show> & { dayOffset: number; songs: SongFields[] };

const SAMPLE_SHOWS: SampleShow[] = [
  {
    id: 'winter-tour',
    title: 'Winter tour, night one',
    venue: 'The Lantern Room',
    dayOffset: 12,
    time: '20:30',
    notes: 'Load in at 5 by the side door. Soundcheck at 6.',
    songs: TOUR_SONGS,
  },
  {
    id: 'radio-session',
    title: 'Radio session',
    venue: 'Studio B',
    dayOffset: 26,
    time: '11:00',
    songs: TOUR_SONGS.slice(0, 3),
  },
  {
    id: 'wedding',
    title: 'Wedding reception',
    venue: 'Millbrook Barn',
    dayOffset: 63,
    time: '18:00',
    songs: WEDDING_SONGS,
  },
  {
    id: 'record-shop',
    title: 'Record shop in-store',
    venue: 'Deep Groove',
    dayOffset: -20,
    time: '16:00',
    songs: ACOUSTIC_SONGS,
  },
  {
    id: 'harvest-fair',
    title: 'Harvest fair',
    venue: 'Town square',
    dayOffset: -84,
    time: '14:30',
    status: 'cancelled',
    notes: 'Rained off.',
    songs: TOUR_SONGS.slice(0, 4),
  },
];

export const loadSampleShows = ({ recordStore }: AppServices): Promise<void> =>
  recordStore.write(async transaction => {
    const createdAt = transaction.now;
    for (const { dayOffset, songs, ...show } of SAMPLE_SHOWS) {
      await saveRecord(transaction, 'show', {
        date: toCalendarDate(addDays(createdAt, dayOffset)),
        status: 'planned',
        notes: '',
        createdAt,
        ...show,
      });
      await appendSongs(transaction, show.id, songs);
    }
    await saveRecords(
      transaction,
      'song_preset',
      TOUR_SONGS.map(song => ({
        ...song,
        id: createId(),
        showId: null,
        createdAt,
      })),
    );
    await savePackingCheck(transaction, {
      showId: 'winter-tour',
      instrumentId: 'stratocaster',
      packed: true,
    });
  });
