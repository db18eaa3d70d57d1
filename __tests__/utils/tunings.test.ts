import { BUILT_IN_TUNINGS } from '@/utils/builtInTunings';
import { BUILT_IN_TYPES } from '@/utils/builtInTypes';
import {
  filterTuningsByLayout,
  findAlteredStrings,
  findStandardTuning,
  formatNotes,
  getPitchClass,
  getStringLayout,
} from '@/utils/tunings';

describe('findStandardTuning', () => {
  it.each([
    ['guitar', 6, 'E A D G B E'],
    ['guitar', 7, 'B E A D G B E'],
    ['guitar', 8, 'F# B E A D G B E'],
    ['guitar', 12, 'E E A A D D G G B B E E'],
    ['bass', 4, 'E A D G'],
    ['bass', 5, 'B E A D G'],
    ['bass', 6, 'B E A D G C'],
    ['ukulele', 4, 'G C E A'],
    ['banjo', 5, 'G D G B D'],
    ['mandolin', 8, 'G G D D A A E E'],
    ['violin', 4, 'G D A E'],
    ['viola', 4, 'C G D A'],
    ['cello', 4, 'C G D A'],
  ] as const)('tunes a %s with %i strings to %s', (family, count, expected) => {
    expect(findStandardTuning({ family, count })?.notes.join(' ')).toBe(
      expected,
    );
  });

  it('covers every built-in stringed type', () => {
    const uncoveredTypes = BUILT_IN_TYPES.filter(type => {
      const layout = getStringLayout({ type, guitarSpecs: null });
      return layout !== null && findStandardTuning(layout) === null;
    });

    expect(uncoveredTypes).toEqual([]);
  });
});

describe('filterTuningsByLayout', () => {
  it('keeps the tunings of the family, and custom ones with as many notes', () => {
    const tunings = [
      ...BUILT_IN_TUNINGS,
      { id: 'four', name: 'Four', notes: ['C', 'G', 'D', 'G'], family: null },
      { id: 'three', name: 'Three', notes: ['G', 'D', 'G'], family: null },
    ];

    const matches = filterTuningsByLayout(tunings, {
      family: 'cello',
      count: 4,
    });

    expect(matches.map(tuning => tuning.id)).toEqual([
      'cello-4-standard',
      'four',
    ]);
  });
});

describe('findAlteredStrings', () => {
  it('finds the strings of DADGAD that differ from standard', () => {
    expect(findAlteredStrings([...'DADGAD'], 'guitar')).toEqual([0, 4, 5]);
  });

  it('treats enharmonic notes as equal', () => {
    expect(
      findAlteredStrings(['B', 'E', 'A', 'D', 'Gb', 'B'], 'baritone'),
    ).toEqual([]);
  });

  it('finds none when there is no standard to compare with', () => {
    expect(findAlteredStrings([...'DADGAD'], null)).toEqual([]);
  });
});

describe('notes', () => {
  it.each([
    ['C', 0],
    ['Eb', 3],
    ['F#', 6],
    ['Cb', 11],
    ['B#', 0],
  ])('gives %s the pitch class %i', (note, expected) => {
    expect(getPitchClass(note)).toBe(expected);
  });

  it('displays accidentals as musical symbols', () => {
    expect(formatNotes(['Bb', 'B', 'F#'])).toBe('B♭ B F♯');
  });
});
