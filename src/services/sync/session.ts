import type { AuthApi, AuthTokens } from '@/types/backend';
import { CancelledError } from '@/types/errors';
import type { TokenStorage } from '@/types/platform';
import { hasStatus } from '@/utils/apiErrors';

export type Session = {
  /** Runs `request`, and once more with a refreshed token after a 401. */
  authorizeRequest: <Result>(
    request: (accessToken: string) => Promise<Result>,
  ) => Promise<Result>;
  /** Keeps a pending refresh from storing its tokens. */
  close: () => void;
  getRefreshToken: () => string;
};

type SessionOptions = {
  authApi: AuthApi;
  tokenStorage: TokenStorage;
  initialTokens: AuthTokens;
  /** Called when the server rejects the refresh token. */
  onExpired: () => Promise<void>;
};

export const createSession = ({
  authApi,
  tokenStorage,
  initialTokens,
  onExpired,
}: SessionOptions): Session => {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;
  let isClosed = false;

  const refreshTokens = async () => {
    try {
      const nextTokens = await authApi.refreshTokens(tokens.refreshToken);
      if (isClosed) {
        throw new CancelledError();
      }
      // Stored before use, because using a refresh token invalidates its predecessor.
      await tokenStorage.saveTokens(nextTokens);
      tokens = nextTokens;
    } catch (error) {
      if (hasStatus(error, 401) && !isClosed) {
        await onExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  };

  return {
    authorizeRequest: async request => {
      const sentTokens = tokens;
      try {
        return await request(sentTokens.accessToken);
      } catch (error) {
        if (!hasStatus(error, 401) || isClosed) {
          throw error;
        }
      }
      if (tokens === sentTokens) {
        pendingRefresh ??= refreshTokens();
        await pendingRefresh;
      }
      return request(tokens.accessToken);
    },
    close: () => {
      isClosed = true;
    },
    getRefreshToken: () => tokens.refreshToken,
  };
};
