import type { Artwork } from '@/types/illustrations';
import type { InstrumentSummary } from '@/types/instruments';

import { findFinishTint } from './finishes';

const SINGLE_CUTAWAY_MODEL = /les paul|single ?cut|duo jet|eclipse|\blp\b/i;

/** Chooses the drawing for an item that has no photo. */
export const getArtwork = ({
  type,
  model,
  color,
}: Pick<InstrumentSummary, 'type' | 'model' | 'color'>): Artwork => {
  const isSingleCutaway =
    type.illustration === 'electric-guitar' && SINGLE_CUTAWAY_MODEL.test(model);
  return {
    illustration: isSingleCutaway
      ? 'electric-guitar-single-cut'
      : (type.illustration ?? 'road-case'),
    tint: findFinishTint(color ?? '') ?? type.tint,
  };
};
