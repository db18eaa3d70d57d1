import type { Mod } from '@/types/history';
import type { Artwork } from '@/types/illustrations';
import { TINTS } from '@/utils/finishes';

import type { Framing } from '../renderSamplePhoto';

export type SampleMod = Pick<
  Mod,
  'instrumentId' | 'title' | 'description' | 'costCents'
> & { daysAgo: number; photo?: Artwork & { framing: Framing } };

export const SAMPLE_MODS: SampleMod[] = [
  {
    instrumentId: 'stratocaster',
    daysAgo: 128,
    title: 'Full setup',
    description: 'Action lowered to 1.6 mm, frets polished, tremolo decked.',
    costCents: 9_500,
  },
  {
    instrumentId: 'stratocaster',
    daysAgo: 447,
    title: 'Bridge pickup replaced',
    description:
      'The original went dead. It is boxed and labelled in the case.',
    costCents: 16_500,
    photo: {
      illustration: 'electric-guitar',
      tint: TINTS.surfGreen,
      framing: 'body',
    },
  },
  {
    instrumentId: 'stratocaster',
    daysAgo: 701,
    title: 'Five-way switch',
    description: '',
    costCents: 4_200,
  },
  {
    instrumentId: 'les-paul',
    daysAgo: 190,
    title: 'Locking tuners',
    description: 'A drop-in fit, with no new holes.',
    costCents: 11_900,
    photo: {
      illustration: 'electric-guitar-single-cut',
      tint: TINTS.sunburst,
      framing: 'headstock',
    },
  },
  {
    instrumentId: 'les-paul',
    daysAgo: 555,
    title: 'JB in the bridge',
    description: 'Rewired fifties style at the same time.',
    costCents: 17_400,
  },
  {
    instrumentId: 'd-28',
    daysAgo: 598,
    title: 'Anthem pickup installed',
    description: 'With a new bone saddle.',
    costCents: 46_000,
  },
  {
    instrumentId: 'telecaster',
    daysAgo: 167,
    title: 'Cavities shielded',
    description: 'Copper tape. The hum at rehearsal is gone.',
    costCents: null,
  },
  {
    instrumentId: 'deluxe-reverb',
    daysAgo: 315,
    title: 'Retubed and biased',
    description: 'A matched pair of 6V6s, biased to 22 mA.',
    costCents: 18_000,
  },
];
