import { buildInstrumentLabels } from '@/utils/shows/instrumentLabels';
import {
  buildSetlist,
  describeChange,
  describeStageChange,
} from '@/utils/shows/setlist';

const createTuning = (name, notes) => ({ name, notes: notes.split(' ') });

const STANDARD = createTuning('Standard', 'E A D G B E');
const DROP_D = createTuning('Drop D', 'D A D G B E');

const createSong = (model, tuning, overrides = {}) => ({
  instrumentId: model,
  instrument: { model },
  instrumentLabel: model,
  tuning,
  capo: 0,
  ...overrides,
});

const listChanges = (...songs) => buildSetlist(songs).map(describeChange);

describe('describeChange', () => {
  it('marks nothing while the instrument and tuning stay the same', () => {
    expect(
      listChanges(createSong('SG', STANDARD), createSong('SG', STANDARD)),
    ).toEqual([null, null]);
  });

  it('marks no retune on the first use of an instrument', () => {
    expect(
      listChanges(createSong('SG', STANDARD), createSong('D-28', DROP_D)),
    ).toEqual([null, 'Switch to D-28']);
  });

  it('marks a retune of the same instrument', () => {
    expect(
      listChanges(createSong('SG', STANDARD), createSong('SG', DROP_D)),
    ).toEqual([null, 'Retune SG to Drop D']);
  });

  it('compares with the previous tuning of that instrument, not of the previous song', () => {
    expect(
      listChanges(
        createSong('SG', STANDARD),
        createSong('D-28', DROP_D),
        createSong('SG', DROP_D),
      ),
    ).toEqual([null, 'Switch to D-28', 'Switch to SG and retune to Drop D']);
  });

  it('marks no retune between tunings with the same pitches', () => {
    expect(
      listChanges(
        createSong('SG', createTuning('Flats', 'Eb Ab Db Gb Bb Eb')),
        createSong('SG', createTuning('Sharps', 'D# G# C# F# A# D#')),
      ),
    ).toEqual([null, null]);
  });

  it('carries a tuning through a song that has none', () => {
    expect(
      listChanges(
        createSong('SG', STANDARD),
        createSong('SG', null),
        createSong('SG', DROP_D),
      ),
    ).toEqual([null, null, 'Retune SG to Drop D']);
  });

  it('does not name a removed instrument', () => {
    expect(
      listChanges(
        createSong('SG', STANDARD),
        createSong('D-28', STANDARD, { instrument: null }),
      ),
    ).toEqual([null, 'Switch instrument']);
  });
});

describe('describeStageChange', () => {
  it('names the tuning after a song that has none', () => {
    const [, entry] = buildSetlist([
      createSong('SG', null),
      createSong('SG', DROP_D),
    ]);

    expect(describeStageChange(entry)).toBe('Same instrument · Drop D');
  });

  it.each([
    [0, 0, 'Same instrument · Standard'],
    [2, 2, 'Same instrument · Standard'],
    [0, 2, 'Same instrument · Standard · Capo 2'],
    [2, 0, 'Same instrument · Standard · Capo off'],
  ])('describes capo %i followed by capo %i', (first, second, expected) => {
    const [, entry] = buildSetlist([
      createSong('SG', STANDARD, { capo: first }),
      createSong('SG', STANDARD, { capo: second }),
    ]);

    expect(describeStageChange(entry)).toBe(expected);
  });
});

describe('buildInstrumentLabels', () => {
  it('qualifies only the instruments that share a model', () => {
    const labels = buildInstrumentLabels([
      { id: 'a', model: 'Stratocaster', brandName: 'Fender', color: 'Black' },
      { id: 'b', model: 'Stratocaster', brandName: 'Fender', color: 'Red' },
      { id: 'c', model: 'SG', brandName: 'Gibson', color: 'Cherry' },
    ]);

    expect(Object.fromEntries(labels)).toEqual({
      a: 'Stratocaster (Black)',
      b: 'Stratocaster (Red)',
      c: 'SG',
    });
  });
});
