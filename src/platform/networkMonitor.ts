import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/platform';

/** An unknown state counts as online, so that the request is attempted. */
const isOnlineState = (state: NetInfoState): boolean =>
  state.isConnected !== false;

export const createNetworkMonitor = (): NetworkMonitor => {
  // The default reachability check sends requests to a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isOnlineState(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnlineState(state))),
  };
};
