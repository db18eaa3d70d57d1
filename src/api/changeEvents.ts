import { ApiError, type RequestOptions } from '@/types/backend';
import { createNetworkError } from '@/utils/apiErrors';

import type { Schemas } from './httpClient';

/** The server's close code for an invalid or expired access token. */
const POLICY_VIOLATION = 1008;

/** Every message on the socket is a `ChangedEvent`, which carries no data. */
export const watchChangeEvents = (
  socketUrl: string,
  onChange: () => void,
  { accessToken, signal }: RequestOptions,
): Promise<never> =>
  new Promise((_resolve, reject) => {
    const socket = new WebSocket(socketUrl);
    const closeSocket = () => socket.close();
    signal.addEventListener('abort', closeSocket);

    socket.onopen = () => {
      // Android ignores `close` on a socket that is still connecting.
      if (signal.aborted) {
        closeSocket();
        return;
      }
      const message: Schemas['SubscribeMessage'] = { accessToken };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = () => onChange();
    socket.onerror = () => reject(createNetworkError());
    socket.onclose = ({ code }) => {
      signal.removeEventListener('abort', closeSocket);
      reject(
        code === POLICY_VIOLATION
          ? new ApiError(401, 'unauthorized')
          : createNetworkError(),
      );
    };
  });
