import WebSocket from 'ws';

import { createHttpBackend } from '@/api/httpBackend';

import { createFetchFileTransfer } from '../../../dev/fakes/fetchFileTransfer';
import type { RealServer } from '../../../dev/realServer';
import { createTestFileStorage } from '../app/createTestFileStorage';
import { createTestServices } from '../app/createTestServices';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

/** Returns a signed-out device with the HTTP clients. It needs real timers. */
export const createHttpDevice = ({ apiUrl }: RealServer) => {
  const fileStorage = createTestFileStorage();
  const backend = createHttpBackend(
    apiUrl,
    createFetchFileTransfer(fileStorage),
  );
  return createTestServices({ fileStorage, backend });
};
