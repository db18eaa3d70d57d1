import { AccessibilityInfo } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import { LiveText } from '@/components/feedback/LiveText';

it('announces a changed text but not the initial one', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<LiveText>1 of 3 packed</LiveText>);

  screen.rerender(<LiveText>2 of 3 packed</LiveText>);

  expect(announce.mock.calls).toEqual([['2 of 3 packed']]);
});
