import { createHttpBackend } from '@/api/httpBackend';
import { createMarketplaceApi } from '@/api/marketplaceApi';
import type { PlatformServices } from '@/types/platform';

import { buildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { getDeviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { foregroundMonitor } from './foregroundMonitor';
import { imageResizer } from './imageResizer';
import { createNetworkMonitor } from './networkMonitor';
import { Pager } from './Pager';
import { photoPicker } from './photoPicker';
import { createPreferenceStorage } from './preferenceStorage';
import { screenWakeLock } from './screenWakeLock';
import { shareSheet } from './shareSheet';
import { systemAppearance } from './systemAppearance';
import { tokenStorage } from './tokenStorage';
import { zipArchiver } from './zipArchiver';

export const createDeviceServices = (
  apiUrl: string | null = buildSettings.apiUrl,
): PlatformServices => {
  const networkMonitor = createNetworkMonitor();
  return {
    database: createDatabase(),
    preferenceStorage: createPreferenceStorage(),
    tokenStorage,
    fileStorage,
    zipArchiver,
    photoPicker,
    imageResizer,
    documentPicker,
    shareSheet,
    clipboard,
    screenWakeLock,
    systemAppearance,
    networkMonitor,
    foregroundMonitor,
    clock: { now: () => Date.now() },
    locale: getDeviceLocale(),
    backend: apiUrl === null ? null : createHttpBackend(apiUrl, fileTransfer),
    marketplaceApi: createMarketplaceApi(
      buildSettings.marketplaceUrl,
      networkMonitor,
    ),
    Pager,
    DatePicker,
  };
};
