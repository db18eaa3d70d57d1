import { screen } from '@testing-library/react-native';

import { GainText } from '@/components/display/GainText';

import { renderComponent } from '../support/app/renderComponent';

it.each([
  [15_000, 18.75, '+$150 (18.75%)'],
  [-6_000, -8.57, '−$60 (8.57%)'],
  [15_000, null, '+$150'],
  [null, -8.57, '−8.57%'],
])('displays cents %s and percent %s as %s', (cents, percent, expected) => {
  renderComponent(<GainText cents={cents} percent={percent} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
