import type { Backend, FileTransfer } from '@/types/backend';

import { createAuthApi } from './authApi';
import { createHttpClient } from './httpClient';
import { createSyncApi } from './syncApi';

export const createHttpBackend = (
  apiUrl: string,
  fileTransfer: FileTransfer,
): Backend => {
  const client = createHttpClient(apiUrl);
  return {
    authApi: createAuthApi(client),
    syncApi: createSyncApi(client, fileTransfer),
  };
};
