import { deleteRecords, updateRecord } from '@/services/database/recordWrites';
import { getInstrumentSummary } from '@/services/repositories/instrumentSummaries';
import {
  chooseTuningId,
  listLibraryPresets,
  listSetlistPresets,
  listSongs,
} from '@/services/repositories/songQueries';
import {
  replaceInstrument,
  saveSong,
} from '@/services/repositories/songWrites';
import { RecordNotFoundError } from '@/types/errors';

import {
  buildSongFields,
  createShowServices,
  insertLibrarySong,
  insertShow,
} from '../../support/records/shows';

let services;
let recordStore;

beforeEach(async () => {
  services = await createShowServices();
  recordStore = services.recordStore;
});

const writeSong = (fields, edit) =>
  recordStore.write(transaction =>
    saveSong(transaction, {
      initial: null,
      saveToLibrary: false,
      fields: buildSongFields(fields),
      ...edit,
    }),
  );

const listAllTitles = async (excludedShowId, searchText = '') => {
  const songs = await listSongs(
    recordStore,
    { kind: 'all', excludedShowId },
    searchText,
  );
  return songs.map(song => song.songTitle);
};

describe('listSongs', () => {
  it('lists identical presets once and a variant separately', async () => {
    await insertLibrarySong(services);
    await insertShow(services, {}, [{}, { capo: 2 }]);
    await insertShow(services, {}, [{}]);

    expect(await listAllTitles('other')).toEqual(['Northbound', 'Northbound']);
  });

  it('omits the presets of the excluded show', async () => {
    const showId = await insertShow(services, {}, [{}]);

    expect(await listAllTitles(showId)).toEqual([]);
  });

  it('omits a preset whose show was deleted on another device', async () => {
    const showId = await insertShow(services, {}, [{}]);
    await recordStore.write(transaction =>
      deleteRecords(transaction, 'show', [showId]),
    );

    expect(await listAllTitles('other')).toEqual([]);
  });

  it.each([
    ['noir CAFE', ['Café Noir']],
    ['%', ['100% Proof']],
  ])('matches the search text "%s"', async (searchText, expected) => {
    await insertShow(services, {}, [
      { songTitle: 'Café Noir' },
      { songTitle: '100% Proof' },
    ]);

    expect(await listAllTitles('other', searchText)).toEqual(expected);
  });
});

describe('saveSong', () => {
  it('keeps a field that changed while the editor was open', async () => {
    const showId = await insertShow(services, {}, [{}]);
    const [initial] = await listSetlistPresets(recordStore, showId);
    await recordStore.write(transaction =>
      updateRecord(transaction, 'song_preset', initial.id, { capo: 3 }),
    );

    await writeSong({ songTitle: 'Southbound' }, { showId, initial });

    expect(await listSetlistPresets(recordStore, showId)).toMatchObject([
      { songTitle: 'Southbound', capo: 3 },
    ]);
  });

  it('replaces only the library song with the same title and instrument', async () => {
    const showId = await insertShow(services);
    await insertLibrarySong(services);
    await insertLibrarySong(services, { instrumentId: 'les-paul' });

    await writeSong({ capo: 4 }, { showId, saveToLibrary: true });

    expect(await listLibraryPresets(recordStore, '')).toMatchObject([
      { instrumentId: 'strat', capo: 4 },
      { instrumentId: 'les-paul', capo: 0 },
    ]);
  });

  it('rejects a new song for a deleted show', async () => {
    await expect(writeSong({}, { showId: 'deleted' })).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

describe('chooseTuningId', () => {
  it.each([
    ['les-paul', 'guitar-6-open-g'],
    ['bass', 'bass-4-standard'],
    ['keys', null],
  ])(
    'resolves a guitar’s Open G on %s to %s',
    async (instrumentId, expected) => {
      const instrument = await getInstrumentSummary(recordStore, instrumentId);

      expect(
        await chooseTuningId(recordStore, instrument, 'guitar-6-open-g'),
      ).toBe(expected);
    },
  );
});

describe('replaceInstrument', () => {
  it('leaves other shows unchanged', async () => {
    const showId = await insertShow(services, {}, [{}]);
    const otherShowId = await insertShow(services, {}, [{}]);
    const replacement = await getInstrumentSummary(recordStore, 'les-paul');

    await recordStore.write(transaction =>
      replaceInstrument(transaction, {
        showId,
        instrumentId: 'strat',
        replacement,
      }),
    );

    expect(await listSetlistPresets(recordStore, otherShowId)).toMatchObject([
      { instrumentId: 'strat' },
    ]);
  });
});
