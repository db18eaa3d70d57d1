import type { AppServices } from '@/services/appServices';
import { createPhotoDraft } from '@/services/files/photoFiles';
import { savePhotos } from '@/services/repositories/photos';
import type { Artwork } from '@/types/illustrations';
import { TINTS } from '@/utils/finishes';

import { type Framing, renderSamplePhoto } from './renderSamplePhoto';

type PhotoSet = Artwork & { instrumentId: string; framings: Framing[] };

const PHOTO_SETS: PhotoSet[] = [
  {
    instrumentId: 'stratocaster',
    illustration: 'electric-guitar',
    tint: TINTS.surfGreen,
    framings: ['full', 'body', 'headstock'],
  },
  {
    instrumentId: 'les-paul',
    illustration: 'electric-guitar-single-cut',
    tint: TINTS.sunburst,
    framings: ['full', 'body'],
  },
  {
    instrumentId: 'd-28',
    illustration: 'acoustic-guitar',
    tint: TINTS.natural,
    framings: ['full', 'body'],
  },
  {
    instrumentId: 'ac15',
    illustration: 'amp',
    tint: TINTS.blue,
    framings: ['full'],
  },
];

const loadPhotoSet = async (
  services: AppServices,
  { instrumentId, framings, ...artwork }: PhotoSet,
) => {
  const { fileStorage, recordStore } = services;
  const drafts = await Promise.all(
    framings.map(async framing => {
      const path = await renderSamplePhoto(fileStorage, artwork, framing);
      return createPhotoDraft(services, path);
    }),
  );
  await recordStore.write(transaction =>
    savePhotos(transaction, fileStorage, {
      instrumentId,
      customizationId: null,
      initialIds: [],
      drafts,
    }),
  );
};

export const loadSamplePhotos = async (
  services: AppServices,
): Promise<void> => {
  await Promise.all(
    PHOTO_SETS.map(photoSet => loadPhotoSet(services, photoSet)),
  );
};
