import type { IllustrationName } from '@/types/illustrations';

import { acousticGuitarSvg } from './acousticGuitar';
import { ampSvg } from './amp';
import { ampHeadSvg } from './ampHead';
import { banjoSvg } from './banjo';
import { bassSvg } from './bass';
import { clarinetSvg } from './clarinet';
import { congasSvg } from './congas';
import { cymbalSvg } from './cymbal';
import { drumMachineSvg } from './drumMachine';
import { drumsSvg } from './drums';
import { electricGuitarSvg } from './electricGuitar';
import { electricGuitarSingleCutSvg } from './electricGuitarSingleCut';
import { fluteSvg } from './flute';
import { harmonicaSvg } from './harmonica';
import { headphonesSvg } from './headphones';
import { keysSvg } from './keys';
import { mandolinSvg } from './mandolin';
import { microphoneSvg } from './microphone';
import { mixerSvg } from './mixer';
import { pedalSvg } from './pedal';
import { pedalboardSvg } from './pedalboard';
import { pianoSvg } from './piano';
import { rackUnitSvg } from './rackUnit';
import { roadCaseSvg } from './roadCase';
import { saxophoneSvg } from './saxophone';
import { speakerCabinetSvg } from './speakerCabinet';
import { studioMonitorSvg } from './studioMonitor';
import { tromboneSvg } from './trombone';
import { trumpetSvg } from './trumpet';
import { ukuleleSvg } from './ukulele';
import { violinSvg } from './violin';

/** SVG documents with a 240 × 300 viewBox. `currentColor` marks the tinted parts. */
export const illustrationSources: Record<IllustrationName, string> = {
  'acoustic-guitar': acousticGuitarSvg,
  amp: ampSvg,
  'amp-head': ampHeadSvg,
  banjo: banjoSvg,
  bass: bassSvg,
  clarinet: clarinetSvg,
  congas: congasSvg,
  cymbal: cymbalSvg,
  'drum-machine': drumMachineSvg,
  drums: drumsSvg,
  'electric-guitar': electricGuitarSvg,
  'electric-guitar-single-cut': electricGuitarSingleCutSvg,
  flute: fluteSvg,
  harmonica: harmonicaSvg,
  headphones: headphonesSvg,
  keys: keysSvg,
  mandolin: mandolinSvg,
  microphone: microphoneSvg,
  mixer: mixerSvg,
  pedal: pedalSvg,
  pedalboard: pedalboardSvg,
  piano: pianoSvg,
  'rack-unit': rackUnitSvg,
  'road-case': roadCaseSvg,
  saxophone: saxophoneSvg,
  'speaker-cabinet': speakerCabinetSvg,
  'studio-monitor': studioMonitorSvg,
  trombone: tromboneSvg,
  trumpet: trumpetSvg,
  ukulele: ukuleleSvg,
  violin: violinSvg,
};
