import { millisecondsInDay } from 'date-fns/constants';

import { purgeExpiredChildren } from '@/services/repositories/expiredChildren';
import { countInstrumentPresets } from '@/services/repositories/instrumentUsage';
import {
  deleteShow,
  duplicateShow,
  getShowPlan,
  getShowSchedule,
  savePackingCheck,
} from '@/services/repositories/shows';
import {
  listRecentInstruments,
  listSetlistPresets,
} from '@/services/repositories/songQueries';
import { saveSong } from '@/services/repositories/songWrites';
import { RecordNotFoundError } from '@/types/errors';

import {
  buildSongFields,
  createShowServices,
  insertShow,
} from '../../support/records/shows';

it('orders upcoming shows from the soonest and past shows from the latest', async () => {
  const services = await createShowServices();
  for (const show of [
    { title: 'Last year', date: '2026-03-01' },
    { title: 'Tonight', date: '2027-01-15', time: '21:00' },
    { title: 'Yesterday', date: '2027-01-14' },
    { title: 'Cancelled', date: '2027-03-01', status: 'cancelled' },
    { title: 'Matinee', date: '2027-01-15', time: '14:00' },
    { title: 'Marked done', date: '2027-01-15', status: 'done' },
  ]) {
    await insertShow(services, show);
  }

  const { upcoming, past } = await getShowSchedule(
    services.recordStore,
    '2027-01-15',
  );

  expect([upcoming, past].map(shows => shows.map(show => show.title))).toEqual([
    ['Matinee', 'Tonight', 'Cancelled'],
    ['Marked done', 'Yesterday', 'Last year'],
  ]);
});

it('starts a duplicate planned and unpacked', async () => {
  const services = await createShowServices();
  const showId = await insertShow(services, { status: 'cancelled' }, [{}]);

  const duplicateId = await services.recordStore.write(async transaction => {
    await savePackingCheck(transaction, {
      showId,
      instrumentId: 'strat',
      packed: true,
    });
    return duplicateShow(transaction, showId, {
      title: 'Night two',
      date: '2027-02-13',
      time: '20:00',
      venue: null,
      notes: '',
    });
  });

  expect(await getShowPlan(services.recordStore, duplicateId)).toMatchObject({
    show: { status: 'planned' },
    packedInstrumentIds: [],
  });
});

describe('a deleted show', () => {
  const createDeletedShow = async () => {
    const services = await createShowServices();
    await insertShow(services, { id: 'tour' }, [
      { songTitle: 'Zenith' },
      { songTitle: 'Anchor' },
    ]);
    await services.recordStore.write(transaction =>
      deleteShow(transaction, 'tour'),
    );
    return services;
  };

  it.each([
    [30, ['Zenith', 'Anchor']],
    [31, []],
  ])(
    'is restored after %i days with the setlist %j',
    async (dayCount, expected) => {
      const services = await createDeletedShow();
      services.clock.advanceBy(dayCount * millisecondsInDay);
      await services.recordStore.write(purgeExpiredChildren);

      await insertShow(services, { id: 'tour' });

      const { songs } = await getShowPlan(services.recordStore, 'tour');
      expect(songs.map(song => song.songTitle)).toEqual(expected);
    },
  );

  it('does not count toward the presets of an instrument', async () => {
    const services = await createDeletedShow();
    await insertShow(services, {}, [{}]);

    expect(await countInstrumentPresets(services.recordStore, ['strat'])).toBe(
      1,
    );
  });

  it('contributes no recent instrument', async () => {
    const { recordStore } = await createDeletedShow();

    expect(await listRecentInstruments(recordStore)).toEqual([]);
  });

  it('rejects an edit to one of its songs', async () => {
    const { recordStore } = await createDeletedShow();
    const [initial] = await listSetlistPresets(recordStore, 'tour');
    const edit = {
      showId: 'tour',
      initial,
      fields: buildSongFields(),
      saveToLibrary: false,
    };

    await expect(
      recordStore.write(transaction => saveSong(transaction, edit)),
    ).rejects.toThrow(RecordNotFoundError);
  });
});
