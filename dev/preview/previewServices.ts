import type { PlatformServices } from '@/types/platform';

import { createFakeMarketplaceApi } from '../fakes/fakeMarketplaceApi';
import { createFakeScreenWakeLock } from '../fakes/fakeScreenWakeLock';
import { createFflateZipArchiver } from '../fakes/fflateZipArchiver';

import { openBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { openBrowserFileStorage } from './browserFileStorage';
import { createBrowserImageResizer } from './browserImageResizer';
import { getBrowserLocale } from './browserLocale';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { BrowserPager } from './BrowserPager';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { browserPreferenceStorage } from './browserPreferenceStorage';
import { createBrowserShareSheet } from './browserShareSheet';
import { browserTokenStorage } from './browserTokenStorage';

/** `?deny=camera` or `?deny=library` in `parameters` denies that photo permission. */
export const createPreviewServices = async (
  parameters: URLSearchParams,
): Promise<PlatformServices> => {
  const [database, fileStorage] = await Promise.all([
    openBrowserDatabase(),
    openBrowserFileStorage(),
  ]);

  return {
    database,
    preferenceStorage: browserPreferenceStorage,
    tokenStorage: browserTokenStorage,
    fileStorage,
    zipArchiver: createFflateZipArchiver(fileStorage),
    photoPicker: createBrowserPhotoPicker(
      fileStorage,
      parameters.getAll('deny'),
    ),
    imageResizer: createBrowserImageResizer(fileStorage),
    documentPicker: createBrowserDocumentPicker(fileStorage),
    shareSheet: createBrowserShareSheet(fileStorage),
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    screenWakeLock: createFakeScreenWakeLock(),
    networkMonitor: browserNetworkMonitor,
    clock: { now: () => Date.now() },
    locale: getBrowserLocale(),
    marketplaceApi: createFakeMarketplaceApi(browserNetworkMonitor),
    Pager: BrowserPager,
    DatePicker: BrowserDatePicker,
  };
};
