import { createMarketplaceApi } from '@/api/marketplaceApi';
import type { PlatformServices } from '@/types/platform';

import { buildSettings } from './buildSettings';
import { clipboard } from './clipboard';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { getDeviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { imageResizer } from './imageResizer';
import { createNetworkMonitor } from './networkMonitor';
import { Pager } from './Pager';
import { photoPicker } from './photoPicker';
import { createPreferenceStorage } from './preferenceStorage';
import { screenWakeLock } from './screenWakeLock';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';
import { zipArchiver } from './zipArchiver';

export const createDeviceServices = (): PlatformServices => {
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
    networkMonitor,
    clock: { now: () => Date.now() },
    locale: getDeviceLocale(),
    marketplaceApi: createMarketplaceApi(
      buildSettings.marketplaceUrl,
      networkMonitor,
    ),
    Pager,
    DatePicker,
  };
};
