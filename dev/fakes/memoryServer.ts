import { ApiError, type AuthApi, type AuthTokens } from '@/types/backend';
import type { Clock } from '@/types/platform';
import { createId } from '@/utils/ids';

import {
  copyAccount,
  createMemoryAccount,
  type MemoryAccount,
} from './memoryAccount';

type EventConnection = {
  accountId: string;
  sendEvent: () => void;
  close: () => void;
};

/** The state that several devices share. `createMemoryBackend` connects one device to it. */
export type MemoryServer = {
  clock: Clock;
  authApi: AuthApi;
  /** The maximum number of records in a pull. */
  pageSize: number;
  /** The unused sign-in code of each email address. */
  codes: Map<string, string>;
  accounts: Map<string, MemoryAccount>;
  connections: Set<EventConnection>;
  authenticateToken: (accessToken: string) => MemoryAccount;
  expireAccessTokens: () => void;
  /** Returns a function that restores the accounts to their current contents, and restarts the server. */
  createBackup: () => () => void;
};

export const createMemoryServer = (clock: Clock): MemoryServer => {
  const codes = new Map<string, string>();
  const accounts = new Map<string, MemoryAccount>();
  const accountsByAccessToken = new Map<string, MemoryAccount>();
  const accountsByRefreshToken = new Map<string, MemoryAccount>();
  const connections = new Set<EventConnection>();
  let lastCode = 100_000;

  const requireAccount = (account: MemoryAccount | undefined) => {
    if (account === undefined || ![...accounts.values()].includes(account)) {
      throw new ApiError(401, 'unauthorized');
    }
    return account;
  };
  const authenticateToken = (accessToken: string) =>
    requireAccount(accountsByAccessToken.get(accessToken));

  const issueTokens = (account: MemoryAccount): AuthTokens => {
    const tokens = { accessToken: createId(), refreshToken: createId() };
    accountsByAccessToken.set(tokens.accessToken, account);
    accountsByRefreshToken.set(tokens.refreshToken, account);
    return { accountId: account.id, ...tokens };
  };

  const authApi: AuthApi = {
    requestCode: async email => {
      lastCode += 1;
      codes.set(email, String(lastCode));
    },
    verifyCode: async (email, code) => {
      if (codes.get(email) !== code) {
        throw new ApiError(400, 'invalid_code');
      }
      codes.delete(email);
      const account = accounts.get(email) ?? createMemoryAccount();
      accounts.set(email, account);
      return issueTokens(account);
    },
    refreshTokens: async refreshToken =>
      issueTokens(requireAccount(accountsByRefreshToken.get(refreshToken))),
    signOut: async refreshToken => {
      accountsByRefreshToken.delete(refreshToken);
    },
    deleteAccount: async accessToken => {
      const deletedAccount = authenticateToken(accessToken);
      for (const [email, account] of accounts) {
        if (account === deletedAccount) {
          accounts.delete(email);
        }
      }
    },
  };

  return {
    clock,
    authApi,
    pageSize: 500,
    codes,
    accounts,
    connections,
    authenticateToken,
    expireAccessTokens: () => accountsByAccessToken.clear(),
    createBackup: () => {
      const backups = new Map(
        [...accounts.values()].map(account => [account, copyAccount(account)]),
      );
      return () => {
        backups.forEach((backup, account) =>
          Object.assign(account, copyAccount(backup)),
        );
        connections.forEach(connection => connection.close());
      };
    },
  };
};
