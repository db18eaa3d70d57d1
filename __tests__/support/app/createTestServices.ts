import { createAppServices } from '@/services/appServices';
import type { PlatformServices } from '@/types/platform';

import { createFakeClipboard } from '../../../dev/fakes/fakeClipboard';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeDocumentPicker } from '../../../dev/fakes/fakeDocumentPicker';
import { createFakeForegroundMonitor } from '../../../dev/fakes/fakeForegroundMonitor';
import { createFakeImageResizer } from '../../../dev/fakes/fakeImageResizer';
import { createFakeMarketplaceApi } from '../../../dev/fakes/fakeMarketplaceApi';
import { createFakeNetworkMonitor } from '../../../dev/fakes/fakeNetworkMonitor';
import { createFakePhotoPicker } from '../../../dev/fakes/fakePhotoPicker';
import { createFakeScreenWakeLock } from '../../../dev/fakes/fakeScreenWakeLock';
import { createFakeShareSheet } from '../../../dev/fakes/fakeShareSheet';
import { createFakeSystemAppearance } from '../../../dev/fakes/fakeSystemAppearance';
import { createFflateZipArchiver } from '../../../dev/fakes/fflateZipArchiver';
import { createMemoryBackend } from '../../../dev/fakes/memoryBackend';
import { createMemoryPreferenceStorage } from '../../../dev/fakes/memoryPreferenceStorage';
import { createMemoryServer } from '../../../dev/fakes/memoryServer';
import { createMemoryTokenStorage } from '../../../dev/fakes/memoryTokenStorage';

import { createTestDatabase } from './createTestDatabase';
import { createTestFileStorage } from './createTestFileStorage';

const INITIAL_TIME = new Date(2027, 0, 15, 12);

/**
 * Returns a fresh, signed-out install on fakes: en-US, USD, and a clock fixed at `INITIAL_TIME`.
 * Devices that share a `server` can sync with each other.
 */
export const createTestServices = async (
  overrides: Partial<PlatformServices> = {},
  server = createMemoryServer(createFakeClock(INITIAL_TIME)),
) => {
  const fileStorage = createTestFileStorage();
  const networkMonitor = createFakeNetworkMonitor();
  const fakes = {
    database: await createTestDatabase(),
    preferenceStorage: createMemoryPreferenceStorage(),
    tokenStorage: createMemoryTokenStorage(),
    fileStorage,
    zipArchiver: createFflateZipArchiver(fileStorage),
    photoPicker: createFakePhotoPicker(fileStorage),
    imageResizer: createFakeImageResizer(fileStorage),
    documentPicker: createFakeDocumentPicker(fileStorage),
    shareSheet: createFakeShareSheet(fileStorage),
    clipboard: createFakeClipboard(),
    screenWakeLock: createFakeScreenWakeLock(),
    systemAppearance: createFakeSystemAppearance(),
    networkMonitor,
    foregroundMonitor: createFakeForegroundMonitor(),
    clock: createFakeClock(INITIAL_TIME),
    locale: {
      languageTag: 'en-US',
      currencyCode: 'USD',
      decimalSeparator: '.',
    },
    server,
    backend: createMemoryBackend(server, fileStorage, networkMonitor),
    marketplaceApi: createFakeMarketplaceApi(networkMonitor),
    // `renderApp` supplies the views, so that this module loads without React Native.
    Pager: () => null,
    DatePicker: () => null,
  };

  const services = await createAppServices({ ...fakes, ...overrides });
  // The cast restores the fakes' controls, which `AppServices` omits.
  return services as typeof services & typeof fakes;
};

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
