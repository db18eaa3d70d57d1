export type IllustrationName =
  | 'acoustic-guitar'
  | 'amp'
  | 'bass'
  | 'drums'
  | 'electric-guitar'
  | 'electric-guitar-single-cut'
  | 'keys'
  | 'microphone'
  | 'pedal'
  | 'rack-unit'
  | 'road-case'
  | 'saxophone'
  | 'trumpet'
  | 'ukulele'
  | 'violin';

/** A drawing and the hex color that fills its body. */
export type Artwork = { illustration: IllustrationName; tint: string };
