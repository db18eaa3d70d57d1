import Share from 'react-native-share';

import { shareSheet } from '@/platform/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  Share.open.mockResolvedValue({ success: true });
});

it('shares a file by its URI and MIME type', async () => {
  await shareSheet.shareFile('/cache/My gear.csv', 'text/csv');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/My%20gear.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('reports a completed share', async () => {
  expect(await shareSheet.shareText('Setlist')).toBe('shared');
});

it('reports a dismissed sheet', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await shareSheet.shareText('Setlist')).toBe('dismissed');
});
