import { createAppServices } from '@/services/appServices';
import type { PlatformServices } from '@/types/platform';

import { loadSampleInstruments } from './sampleInstruments';
import { loadSamplePhotos } from './samplePhotos';

const LOADED_KEY = 'isSampleDataLoaded';

/** Runs once per browser profile, so that edits and deletions survive a reload. */
export const loadSampleData = async (
  platformServices: PlatformServices,
): Promise<void> => {
  if (localStorage.getItem(LOADED_KEY)) {
    return;
  }
  const services = await createAppServices(platformServices);

  await loadSampleInstruments(services);
  await loadSamplePhotos(services);

  localStorage.setItem(LOADED_KEY, 'true');
};
