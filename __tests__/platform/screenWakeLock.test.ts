import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { screenWakeLock } from '@/platform/screenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on when acquired', () => {
  screenWakeLock.acquire();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('restores the screen timeout when released', () => {
  screenWakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
