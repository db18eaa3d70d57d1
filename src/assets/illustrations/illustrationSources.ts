import type { IllustrationName } from '@/types/illustrations';

import { acousticGuitarSvg } from './acousticGuitar';
import { ampSvg } from './amp';
import { bassSvg } from './bass';
import { drumsSvg } from './drums';
import { electricGuitarSvg } from './electricGuitar';
import { electricGuitarSingleCutSvg } from './electricGuitarSingleCut';
import { keysSvg } from './keys';
import { microphoneSvg } from './microphone';
import { pedalSvg } from './pedal';
import { rackUnitSvg } from './rackUnit';
import { roadCaseSvg } from './roadCase';
import { saxophoneSvg } from './saxophone';
import { trumpetSvg } from './trumpet';
import { ukuleleSvg } from './ukulele';
import { violinSvg } from './violin';

/** SVG documents with a 240 × 300 viewBox. `currentColor` marks the tinted parts. */
export const illustrationSources: Record<IllustrationName, string> = {
  'acoustic-guitar': acousticGuitarSvg,
  amp: ampSvg,
  bass: bassSvg,
  drums: drumsSvg,
  'electric-guitar': electricGuitarSvg,
  'electric-guitar-single-cut': electricGuitarSingleCutSvg,
  keys: keysSvg,
  microphone: microphoneSvg,
  pedal: pedalSvg,
  'rack-unit': rackUnitSvg,
  'road-case': roadCaseSvg,
  saxophone: saxophoneSvg,
  trumpet: trumpetSvg,
  ukulele: ukuleleSvg,
  violin: violinSvg,
};
