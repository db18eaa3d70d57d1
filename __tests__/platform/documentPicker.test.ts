import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from '@/platform/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-fs', () => ({ stat: async () => ({ size: 512 }) }));

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'content://downloads/42', name: 'My gear.csv', size: null },
  ]);
});

it('returns the path and size of a cached copy, under the original name', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/1/document' },
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    path: '/app cache/1/document',
    name: 'My gear.csv',
    sizeBytes: 512,
  });
});

it('returns null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);

  await expect(documentPicker.pickDocument()).rejects.toThrow(
    'Failed to copy uri "content://downloads/42": No space left',
  );
});
