import { countInstrumentPresets } from '@/services/repositories/instrumentUsage';
import {
  deleteShow,
  duplicateShow,
  getShowPlan,
  getShowSchedule,
  savePackingCheck,
} from '@/services/repositories/shows';

import { createShowServices, insertShow } from '../../support/insertShow';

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

it('deletes the presets of a deleted show only', async () => {
  const services = await createShowServices();
  const showId = await insertShow(services, {}, [{}, {}]);
  await insertShow(services, {}, [{}]);

  await services.recordStore.write(transaction =>
    deleteShow(transaction, showId),
  );

  expect(await countInstrumentPresets(services.recordStore, ['strat'])).toBe(1);
});
