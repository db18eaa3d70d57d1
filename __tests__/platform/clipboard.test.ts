import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '@/platform/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

it('copies text to the system clipboard', () => {
  clipboard.copyText('MX21048213');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('MX21048213');
});
