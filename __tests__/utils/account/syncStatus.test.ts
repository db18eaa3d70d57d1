import { describeSyncStatus } from '@/utils/account/syncStatus';
import { createFormatters } from '@/utils/formatters';

const NOW = new Date(2027, 0, 15, 12).getTime();
const formatters = createFormatters(
  { languageTag: 'en-US', currencyCode: 'USD', decimalSeparator: '.' },
  'USD',
);

const describeStatus = (summary, engine = {}) =>
  describeSyncStatus(
    {
      account: { status: 'signedIn', email: 'owner@example.com' },
      engine: { progress: null, failure: null, ...engine },
      summary: {
        pendingRecordCount: 0,
        pendingUploadCount: 0,
        pendingDownloadCount: 0,
        failedDownloadCount: 0,
        missingPhotoCount: 0,
        failedItemCount: 0,
        replacedEditCount: 0,
        lastSyncAt: NOW,
        ...summary,
      },
      now: NOW,
    },
    formatters,
  );

it.each([
  ['Up to date', {}],
  ['1 photo not uploaded yet', { missingPhotoCount: 1 }],
  [
    'Couldn’t download 2 photos',
    { failedDownloadCount: 2, missingPhotoCount: 1 },
  ],
  ['2 photos on the way', { pendingDownloadCount: 2, failedDownloadCount: 1 }],
  ['Uploading 1 photo', { pendingUploadCount: 1, pendingDownloadCount: 2 }],
  [
    '1,200 changes waiting',
    { pendingRecordCount: 1_200, pendingUploadCount: 1 },
  ],
  ['2 items not synced', { failedItemCount: 2, pendingRecordCount: 1 }],
])('shows "%s" for %j', (title, summary) => {
  expect(describeStatus(summary).title).toBe(title);
});

it.each([
  [59_000, 'just now'],
  [150_000, '2 min ago'],
  [3_600_000, '1 hr ago'],
  [86_400_000, 'Jan 14, 2027'],
])('shows a sync %i ms ago as "%s"', (elapsedMs, text) => {
  expect(describeStatus({ lastSyncAt: NOW - elapsedMs }).detail).toBe(
    `owner@example.com · ${text}`,
  );
});

it('shows the progress of a push', () => {
  const progress = { completedCount: 500, totalCount: 2_000 };

  expect(describeStatus({}, { progress })).toMatchObject({
    title: 'Syncing…',
    fraction: 0.25,
  });
});

it('is not up to date before the first pull has finished', () => {
  const progress = { completedCount: 0, totalCount: null };

  expect(describeStatus({ lastSyncAt: null }, { progress }).title).toBe(
    'Syncing…',
  );
});
