import { createAppServices } from '@/services/appServices';
import type { PlatformServices } from '@/types/platform';

import { loadSampleCustody } from './sampleCustody';
import { loadSampleCustomTypes } from './sampleCustomTypes';
import { loadSampleExtremes } from './sampleExtremes';
import { loadSampleHistory } from './sampleHistory';
import { loadSampleInstruments } from './sampleInstruments';
import { loadSamplePhotos } from './samplePhotos';
import { loadSampleShows } from './sampleShows';
import { loadSampleValues } from './sampleValues';
import { loadSampleWishlists } from './sampleWishlists';

const LOADED_KEY = 'isSampleDataLoaded';

/** Runs once per browser profile, so that edits and deletions survive a reload. */
export const loadSampleData = async (
  platformServices: PlatformServices,
  includesExtremes: boolean,
): Promise<void> => {
  if (localStorage.getItem(LOADED_KEY)) {
    return;
  }
  const services = await createAppServices(platformServices);

  await loadSampleInstruments(services);
  await loadSampleCustomTypes(services);
  await loadSamplePhotos(services);
  await loadSampleHistory(services);
  await loadSampleValues(services);
  await loadSampleWishlists(services);
  await loadSampleShows(services);
  await loadSampleCustody(services);
  if (includesExtremes) {
    await loadSampleExtremes(services);
  }

  localStorage.setItem(LOADED_KEY, 'true');
};
