import { createHttpBackend } from '@/api/httpBackend';
import { foregroundMonitor } from '@/platform/foregroundMonitor';
import type { FileStorage } from '@/types/files';
import type { PlatformServices } from '@/types/platform';

import { createFakeMarketplaceApi } from '../fakes/fakeMarketplaceApi';
import { createFakeScreenWakeLock } from '../fakes/fakeScreenWakeLock';
import { createFakeSystemAppearance } from '../fakes/fakeSystemAppearance';
import { createFetchFileTransfer } from '../fakes/fetchFileTransfer';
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
import { createScriptedBackend } from './scriptedBackend';

const DEV_SERVER_URL = 'http://localhost:8000';

const createBackend = (apiUrl: string, fileStorage: FileStorage) => {
  if (apiUrl === '') {
    return null;
  }
  return apiUrl === 'memory'
    ? createScriptedBackend(fileStorage)
    : createHttpBackend(apiUrl, createFetchFileTransfer(fileStorage));
};

/**
 * In `parameters`, `?deny=camera` or `?deny=library` denies that photo permission,
 * and `?api=` is the server's address, `memory` for an in-memory server, or empty for none.
 */
export const createPreviewServices = async (
  parameters: URLSearchParams,
): Promise<PlatformServices> => {
  const [database, fileStorage] = await Promise.all([
    openBrowserDatabase(),
    openBrowserFileStorage(),
  ]);
  const apiUrl = parameters.get('api') ?? DEV_SERVER_URL;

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
    systemAppearance: createFakeSystemAppearance(),
    networkMonitor: browserNetworkMonitor,
    foregroundMonitor,
    clock: { now: () => Date.now() },
    locale: getBrowserLocale(),
    backend: createBackend(apiUrl, fileStorage),
    marketplaceApi: createFakeMarketplaceApi(browserNetworkMonitor),
    Pager: BrowserPager,
    DatePicker: BrowserDatePicker,
  };
};
