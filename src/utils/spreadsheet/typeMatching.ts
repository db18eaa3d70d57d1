import type { InstrumentType } from '@/types/instruments';

import { indexById } from '../collections';
import { getNameKey } from '../searchText';

import { getPhraseKey, indexVocabulary, splitWords } from './vocabulary';

const MAX_PHRASE_WORD_COUNT = 4;

/** Other names for the built-in types, by type id. Plurals match too. */
const SYNONYMS = indexVocabulary({
  'electric-guitar': `electric, solid body, guitar electric, e-guitar, e-gitarre, guitare électrique,
    guitarra eléctrica, chitarra elettrica, elektrische gitaar`,
  'acoustic-guitar': `acoustic, guitar acoustic, acoustic electric, acoustic electric guitar, electro acoustic,
    dreadnought, akustikgitarre, westerngitarre, guitare acoustique, guitarra acústica, chitarra acustica, violão`,
  'classical-guitar': `classical, nylon, nylon string, konzertgitarre, guitare classique, guitarra clásica`,
  'twelve-string-guitar': `12 string, twelve string`,
  'hollow-body-guitar': `semi hollow, semi hollow body, hollow body guitar, semi acoustic, archtop`,
  resonator: `dobro, resonator guitar`,
  bass: `bass guitar, electric bass, electric bass guitar, e-bass, basse, bajo, basso, baixo, basgitaar`,
  'acoustic-bass': `acoustic bass guitar`,
  'double-bass': `upright bass, contrabass, kontrabass, contrebasse`,
  violin: `fiddle, geige, violine, violon, violino`,
  ukulele: `uke`,
  keys: `keyboard, workstation, clavier, teclado, tastiera`,
  synthesizer: `synth, synthesiser, synthétiseur, sintetizador`,
  piano: `digital piano, electric piano, stage piano, klavier`,
  drums: `drum, drum kit, drum set, schlagzeug, batterie, batería`,
  'snare-drum': `snare`,
  saxophone: `sax`,
  amp: `amplifier, guitar amp, guitar amplifier, combo, combo amp, verstärker, ampli, amplificateur,
    amplificador, amplificatore, versterker`,
  'bass-amp': `bass amplifier, bass combo, bass head`,
  'amp-head': `head, amplifier head, topteil`,
  'speaker-cabinet': `cab, cabinet, speaker cab`,
  pedal: `effect, fx, effects pedal, effect pedal, guitar pedal, stompbox, effekt, effektgerät, pédale`,
  'multi-effects': `multi fx, multi effect, modeler, modeller`,
  microphone: `mic, mikrofon, micrófono, microfone`,
  'audio-interface': `interface`,
  'rack-unit': `rack, outboard`,
  mixer: `mixing desk, mischpult`,
  'studio-monitor': `monitor`,
  headphones: `headphone, kopfhörer`,
  case: `gig bag, flight case, road case, koffer`,
  other: `other, misc, miscellaneous, sonstiges, autre, otro`,
});

/** Words that only suggest a type. */
const HINTS = indexVocabulary({
  'electric-guitar': `guitar, gitarre, gitarren, guitare, guitarra, chitarra, gitaar`,
  pedal: `overdrive, distortion, fuzz, boost, delay, reverb, chorus, phaser, flanger, tremolo, wah,
    looper, compressor, tuner`,
  other: `accessory, accessories, cable, strap, stand, pickup, string, part, power supply`,
});

/** A match that is not exact is a suggestion, which the user can change. */
type TypeMatch = { type: InstrumentType; isExact: boolean } | null;

export type TypeMatcher = (text: string) => TypeMatch;

const findSingular = <Value>(values: Map<string, Value>, key: string) =>
  values.get(key) ??
  values.get(key.replace(/s$/, '')) ??
  values.get(key.replace(/es$/, ''));

/** Later and longer phrases come first, so `bass drum` is a drum and `tube bass amp` a bass amp. */
const listPhraseKeys = (words: string[]): string[] => {
  const keys = [];
  for (let end = words.length; end > 0; end -= 1) {
    const firstStart = Math.max(end - MAX_PHRASE_WORD_COUNT, 0);
    for (let start = firstStart; start < end; start += 1) {
      keys.push(words.slice(start, end).join(''));
    }
  }
  return keys;
};

export const createTypeMatcher = (types: InstrumentType[]): TypeMatcher => {
  const typesById = indexById(types);
  const typesByName = new Map(types.map(type => [getNameKey(type.name), type]));
  const typesByPhrase = new Map(
    types.map(type => [getPhraseKey(type.name), type]),
  );
  const findNamedType = (key: string) =>
    findSingular(typesByPhrase, key) ??
    typesById.get(findSingular(SYNONYMS, key)?.value ?? '');
  const findSuggestedType = (key: string) =>
    findNamedType(key) ?? typesById.get(findSingular(HINTS, key)?.value ?? '');

  const matchType: TypeMatcher = text => {
    const exactType =
      typesByName.get(getNameKey(text)) ?? findNamedType(getPhraseKey(text));
    const type =
      exactType ??
      listPhraseKeys(splitWords(text)).map(findSuggestedType).find(Boolean);
    return type ? { type, isExact: type === exactType } : null;
  };

  const matchesByText = new Map<string, TypeMatch>([['', null]]);
  return text => {
    if (!matchesByText.has(text)) {
      matchesByText.set(text, matchType(text));
    }
    return matchesByText.get(text) ?? null;
  };
};
