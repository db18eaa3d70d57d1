import type { AuthTokens, Backend } from '@/types/backend';
import type { PlatformServices } from '@/types/platform';
import type { AccountState, PendingSignIn } from '@/types/sync';

import { getDeviceState } from '../database/deviceState';
import type { RecordStore } from '../database/recordStore';
import {
  createObservableState,
  type ObservableState,
} from '../observableState';

import { assignAccount } from './accountOwnership';
import { createSession, type Session } from './session';
import type { SyncEngine } from './syncEngine';

export type AccountService = ObservableState<AccountState> & {
  /** Resumes sync at launch when the device has both an account and tokens. */
  restoreSession: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  /** Stores and sends nothing until `completeSignIn`. */
  verifyCode: (email: string, code: string) => Promise<PendingSignIn>;
  /** Starts sync, which merges the device's records with those of the account. */
  completeSignIn: (signIn: PendingSignIn) => Promise<void>;
  /** Keeps the records and the queue. Once it resolves, sync writes nothing more. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server. The records stay on the device. */
  deleteAccount: () => Promise<void>;
};

type AccountDependencies = Pick<
  PlatformServices,
  'backend' | 'tokenStorage'
> & {
  recordStore: RecordStore;
  syncEngine: SyncEngine;
};

export const createAccountService = ({
  backend,
  tokenStorage,
  recordStore,
  syncEngine,
}: AccountDependencies): AccountService => {
  const { updateState, ...observable } = createObservableState<AccountState>({
    status: backend ? 'loading' : 'unavailable',
    email: null,
  });
  let session: Session | null = null;

  const requireBackend = (): Backend => {
    if (backend === null) {
      throw new Error('backend is null, because the build has no API_URL');
    }
    return backend;
  };

  const endSession = async (status: 'signedOut' | 'expired') => {
    session?.close();
    session = null;
    await syncEngine.stop();
    await tokenStorage.clearTokens();
    updateState({ status: backend ? status : 'unavailable', email: null });
  };

  const beginSession = (email: string, initialTokens: AuthTokens) => {
    const { authApi, syncApi } = requireBackend();
    session?.close();
    session = createSession({
      authApi,
      tokenStorage,
      initialTokens,
      onExpired: () => endSession('expired'),
    });
    syncEngine.start(syncApi, session);
    updateState({ status: 'signedIn', email });
  };

  return {
    ...observable,

    restoreSession: async () => {
      if (backend === null) {
        return;
      }
      const email = await getDeviceState(recordStore, 'accountEmail');
      if (email === null) {
        updateState({ status: 'signedOut', email: null });
        // The iOS keychain outlives an uninstall.
        await tokenStorage.clearTokens();
        return;
      }
      // A system backup restores the database alone, so the tokens can be missing,
      // undecryptable or another account's.
      const accountId = await getDeviceState(recordStore, 'accountId');
      const tokens = await tokenStorage.loadTokens().catch(() => null);
      if (tokens === null || tokens.accountId !== accountId) {
        updateState({ status: 'signedOut', email: null });
      } else {
        beginSession(email, tokens);
      }
    },

    requestCode: email => requireBackend().authApi.requestCode(email),

    verifyCode: async (email, code) => {
      const tokens = await requireBackend().authApi.verifyCode(email, code);
      const accountId = await getDeviceState(recordStore, 'accountId');
      const previousEmail =
        accountId === tokens.accountId
          ? null
          : await getDeviceState(recordStore, 'accountEmail');
      return { email, tokens, previousEmail };
    },

    completeSignIn: async ({ email, tokens }) => {
      await recordStore.write(transaction =>
        assignAccount(transaction, { id: tokens.accountId, email }),
      );
      await tokenStorage.saveTokens(tokens);
      beginSession(email, tokens);
    },

    signOut: async () => {
      if (session !== null) {
        // Signing out works offline: a token that is not revoked expires unused.
        requireBackend()
          .authApi.signOut(session.getRefreshToken())
          .catch(() => undefined);
      }
      await endSession('signedOut');
    },

    deleteAccount: async () => {
      if (session === null) {
        throw new Error('deleteAccount requires a session');
      }
      await session.authorizeRequest(requireBackend().authApi.deleteAccount);
      await endSession('signedOut');
      await recordStore.write(transaction => assignAccount(transaction, null));
    },
  };
};
