import type { LiveRecord } from './records';

export type Photo = LiveRecord<'photo'>;

/** A photo in an editor. */
export type PhotoDraft = {
  id: string;
  mediaKey: string;
  /** The temporary file of a photo that is not saved yet; null for a saved photo. */
  temporaryPath: string | null;
};

export type PhotoSize = 'thumbnail' | 'full';
