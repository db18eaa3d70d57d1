import { useSyncExternalStore } from 'react';

import type { AccountService } from '@/services/sync/accountService';
import { useServices } from '@/store/ServicesContext';
import type { AccountState } from '@/types/sync';

type Account = AccountState &
  Pick<AccountService, 'signOut' | 'deleteAccount'> & { isSignedIn: boolean };

export const useAccount = (): Account => {
  const { subscribe, getState, signOut, deleteAccount } = useServices().account;
  const state = useSyncExternalStore(subscribe, getState);
  const isSignedIn = state.status === 'signedIn';
  return { ...state, isSignedIn, signOut, deleteAccount };
};
