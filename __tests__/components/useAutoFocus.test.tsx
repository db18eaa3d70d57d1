import { Platform } from 'react-native';

import { renderHook } from '@testing-library/react-native';

import { useAutoFocus } from '@/components/form/useAutoFocus';

const mountInput = (platform, autoFocus) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const inputRef = { current: { focus: jest.fn() } };
  const { result } = renderHook(() => useAutoFocus(inputRef, autoFocus));
  jest.advanceTimersByTime(300);
  return {
    nativeAutoFocus: result.current,
    focusCallCount: inputRef.current.focus.mock.calls.length,
  };
};

it('focuses the input after a delay on Android', () => {
  expect(mountInput('android', true)).toEqual({
    nativeAutoFocus: false,
    focusCallCount: 1,
  });
});

it('leaves focusing to the native prop on iOS', () => {
  expect(mountInput('ios', true)).toEqual({
    nativeAutoFocus: true,
    focusCallCount: 0,
  });
});

it('does not focus an input without autoFocus', () => {
  expect(mountInput('android', false)).toEqual({
    nativeAutoFocus: false,
    focusCallCount: 0,
  });
});
