import { AppState } from 'react-native';

import type { ForegroundMonitor } from '@/types/platform';

export const foregroundMonitor: ForegroundMonitor = {
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
