import type { InstrumentType } from '@/types/instruments';
import type { TypeCategory } from '@/types/records/catalog';

import { TINTS } from './finishes';
import { TYPE_CATEGORIES } from './typeCategories';

export const defineType = (
  id: string,
  name: string,
  category: TypeCategory,
  overrides: Partial<InstrumentType> = {},
): InstrumentType => ({
  id,
  name,
  category,
  icon: TYPE_CATEGORIES[category].icon,
  illustration: null,
  tint: TINTS.black,
  isCustom: false,
  isGuitarLike: category === 'guitars',
  strings: null,
  ...overrides,
});

/** Also stands in for a custom type that is deleted or has not synced yet. */
export const OTHER_TYPE = defineType('other', 'Other Gear', 'other');

/** The most common types come first. Records store these ids, so an id never changes. */
export const BUILT_IN_TYPES: InstrumentType[] = [
  defineType('electric-guitar', 'Electric Guitar', 'guitars', {
    illustration: 'electric-guitar',
    tint: TINTS.red,
    strings: { defaultCount: 6, family: 'guitar' },
  }),
  defineType('acoustic-guitar', 'Acoustic Guitar', 'guitars', {
    illustration: 'acoustic-guitar',
    tint: TINTS.natural,
    strings: { defaultCount: 6, family: 'guitar' },
  }),
  defineType('bass', 'Bass', 'guitars', {
    illustration: 'bass',
    tint: TINTS.blue,
    strings: { defaultCount: 4, family: 'bass' },
  }),
  defineType('keys', 'Keys', 'keys', { illustration: 'keys', tint: TINTS.red }),
  defineType('drums', 'Drums', 'drums', {
    illustration: 'drums',
    tint: TINTS.surfGreen,
  }),
  defineType('amp', 'Amp', 'amps', { illustration: 'amp', tint: TINTS.tweed }),
  defineType('pedal', 'Pedal', 'effects', {
    illustration: 'pedal',
    tint: TINTS.green,
  }),
  defineType('microphone', 'Microphone', 'studio', {
    illustration: 'microphone',
    tint: TINTS.silver,
  }),
  defineType('violin', 'Violin', 'strings', {
    illustration: 'violin',
    tint: TINTS.varnish,
    strings: { defaultCount: 4, family: 'violin' },
  }),
  defineType('ukulele', 'Ukulele', 'strings', {
    illustration: 'ukulele',
    tint: TINTS.sunburst,
    strings: { defaultCount: 4, family: 'ukulele' },
  }),
  defineType('trumpet', 'Trumpet', 'winds', {
    illustration: 'trumpet',
    tint: TINTS.brass,
  }),
  defineType('saxophone', 'Saxophone', 'winds', {
    illustration: 'saxophone',
    tint: TINTS.brass,
  }),
  defineType('classical-guitar', 'Classical Guitar', 'guitars', {
    illustration: 'acoustic-guitar',
    tint: TINTS.sunburst,
    strings: { defaultCount: 6, family: 'guitar' },
  }),
  defineType('twelve-string-guitar', '12-String Guitar', 'guitars', {
    illustration: 'acoustic-guitar',
    tint: TINTS.butterscotch,
    strings: { defaultCount: 12, family: 'guitar' },
  }),
  defineType('hollow-body-guitar', 'Hollow Body', 'guitars', {
    illustration: 'electric-guitar-single-cut',
    tint: TINTS.cherry,
    strings: { defaultCount: 6, family: 'guitar' },
  }),
  defineType('baritone-guitar', 'Baritone Guitar', 'guitars', {
    illustration: 'electric-guitar',
    tint: TINTS.teal,
    strings: { defaultCount: 6, family: 'baritone' },
  }),
  defineType('resonator', 'Resonator', 'guitars', {
    illustration: 'acoustic-guitar',
    tint: TINTS.silver,
    strings: { defaultCount: 6, family: 'guitar' },
  }),
  defineType('acoustic-bass', 'Acoustic Bass', 'guitars', {
    illustration: 'acoustic-guitar',
    tint: TINTS.brown,
    strings: { defaultCount: 4, family: 'bass' },
  }),
  defineType('viola', 'Viola', 'strings', {
    illustration: 'violin',
    tint: TINTS.sunburst,
    strings: { defaultCount: 4, family: 'viola' },
  }),
  defineType('cello', 'Cello', 'strings', {
    illustration: 'violin',
    tint: TINTS.cherry,
    strings: { defaultCount: 4, family: 'cello' },
  }),
  defineType('double-bass', 'Double Bass', 'strings', {
    illustration: 'violin',
    tint: TINTS.brown,
    strings: { defaultCount: 4, family: 'bass' },
  }),
  defineType('banjo', 'Banjo', 'strings', {
    illustration: 'banjo',
    tint: TINTS.varnish,
    strings: { defaultCount: 5, family: 'banjo' },
  }),
  defineType('mandolin', 'Mandolin', 'strings', {
    illustration: 'mandolin',
    tint: TINTS.sunburst,
    strings: { defaultCount: 8, family: 'mandolin' },
  }),
  defineType('synthesizer', 'Synthesizer', 'keys', {
    illustration: 'keys',
    tint: TINTS.blue,
  }),
  defineType('piano', 'Piano', 'keys', {
    illustration: 'piano',
    tint: TINTS.black,
  }),
  defineType('organ', 'Organ', 'keys', {
    illustration: 'keys',
    tint: TINTS.brown,
  }),
  defineType('midi-controller', 'MIDI Controller', 'keys', {
    illustration: 'keys',
    tint: TINTS.silver,
  }),
  defineType('snare-drum', 'Snare Drum', 'drums', {
    illustration: 'drums',
    tint: TINTS.silver,
  }),
  defineType('cymbal', 'Cymbal', 'drums', {
    illustration: 'cymbal',
    tint: TINTS.brass,
  }),
  defineType('percussion', 'Percussion', 'drums', {
    illustration: 'congas',
    tint: TINTS.varnish,
  }),
  defineType('drum-machine', 'Drum Machine', 'drums', {
    illustration: 'drum-machine',
    tint: TINTS.gray,
  }),
  defineType('trombone', 'Trombone', 'winds', {
    illustration: 'trombone',
    tint: TINTS.brass,
  }),
  defineType('flute', 'Flute', 'winds', {
    illustration: 'flute',
    tint: TINTS.silver,
  }),
  defineType('clarinet', 'Clarinet', 'winds', {
    illustration: 'clarinet',
    tint: TINTS.black,
  }),
  defineType('harmonica', 'Harmonica', 'winds', {
    illustration: 'harmonica',
    tint: TINTS.red,
  }),
  defineType('bass-amp', 'Bass Amp', 'amps', {
    illustration: 'amp',
    tint: TINTS.black,
  }),
  defineType('amp-head', 'Amp Head', 'amps', {
    illustration: 'amp-head',
    tint: TINTS.black,
  }),
  defineType('speaker-cabinet', 'Speaker Cabinet', 'amps', {
    illustration: 'speaker-cabinet',
    tint: TINTS.orange,
  }),
  defineType('multi-effects', 'Multi-Effects', 'effects', {
    illustration: 'pedal',
    tint: TINTS.blue,
  }),
  defineType('pedalboard', 'Pedalboard', 'effects', {
    illustration: 'pedalboard',
    tint: TINTS.gray,
  }),
  defineType('audio-interface', 'Audio Interface', 'studio', {
    illustration: 'rack-unit',
    tint: TINTS.red,
  }),
  defineType('rack-unit', 'Rack Unit', 'studio', {
    illustration: 'rack-unit',
    tint: TINTS.blue,
  }),
  defineType('mixer', 'Mixer', 'studio', {
    illustration: 'mixer',
    tint: TINTS.blue,
  }),
  defineType('studio-monitor', 'Studio Monitor', 'studio', {
    illustration: 'studio-monitor',
    tint: TINTS.black,
  }),
  defineType('headphones', 'Headphones', 'studio', {
    illustration: 'headphones',
    tint: TINTS.red,
  }),
  defineType('case', 'Case', 'other', {
    illustration: 'road-case',
    tint: TINTS.black,
  }),
  OTHER_TYPE,
];
