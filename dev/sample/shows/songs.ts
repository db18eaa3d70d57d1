import type { SongFields } from '@/types/shows';

type SampleSound = {
  capo?: number;
  amp?: Record<string, string>;
  effects?: Record<string, string>;
};

const createSong = (
  songTitle: string,
  instrumentId: string,
  tuningName: string,
  { capo = 0, amp = {}, effects = {} }: SampleSound = {},
): SongFields => ({
  songTitle,
  instrumentId,
  tuningId: `guitar-6-${tuningName}`,
  capo,
  ampSettings: Object.entries(amp).map(([key, value]) => ({ key, value })),
  effects: Object.entries(effects).map(([name, settings]) => ({
    name,
    settings,
  })),
});

const CLEAN_AMP = { Gain: '3', Bass: '5', Mid: '6', Treble: '6' };

export const ACOUSTIC_SONGS = [
  createSong('Kitchen Light', 'd-28', 'dadgad', {
    effects: { Reverb: 'Plate, mix 20%' },
  }),
  createSong('Last Train Home', 'd-28', 'open-g'),
];

export const TOUR_SONGS = [
  createSong('Northbound', 'stratocaster', 'standard', {
    amp: CLEAN_AMP,
    effects: { TS9: 'Drive 2, level 7' },
  }),
  createSong('Paper Lanterns', 'stratocaster', 'standard', {
    capo: 2,
    amp: { ...CLEAN_AMP, Reverb: '4', Channel: 'Top boost' },
    effects: { 'DD-8 Digital Delay': 'Dotted eighth' },
  }),
  createSong('Low Tide', 'les-paul', 'drop-d', {
    amp: { Gain: '7', Bass: '5', Mid: '6.5', Treble: '4' },
    effects: { TS9: 'Drive 3, level 8', 'DD-8 Digital Delay': '380 ms' },
  }),
  createSong('Iron Bridge', 'les-paul', 'drop-d', {
    amp: { Gain: '8', Bass: '6', Mid: '5', Treble: '5' },
    effects: { 'Big Muff Pi': 'Sustain 7, tone 4' },
  }),
  ...ACOUSTIC_SONGS,
];

const WEDDING_SETS = {
  'gs-mini':
    'Garden Gate, Borrowed Blue, Two Chairs, Slow River, Apple Orchard, First Light, Porch Swing, Ribbon Road, Open Window, Sunday Best',
  casino:
    'Glass Raised, Corner Table, Velvet Hour, Long Way Round, Polaroid, Copper Moon, Side Street, Old Postcards, Second Verse, Harbor Lights',
  telecaster:
    'Shoes Off, Neon Saturday, Brass Buttons, Full Tank, Jukebox Quarter, Loose Tie, Floorboards, One More Round, Taxi Waiting, Lights Up',
};

/** Long enough to scroll. */
export const WEDDING_SONGS = Object.entries(WEDDING_SETS).flatMap(
  ([instrumentId, titles]) =>
    titles
      .split(', ')
      .map(title => createSong(title, instrumentId, 'standard')),
);
