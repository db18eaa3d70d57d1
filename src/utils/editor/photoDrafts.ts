import type { Photo, PhotoDraft } from '@/types/photos';

export const toPhotoDraft = ({ id, mediaKey }: Photo): PhotoDraft => ({
  id,
  mediaKey,
  temporaryPath: null,
});
