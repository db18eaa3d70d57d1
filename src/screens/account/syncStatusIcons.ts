import type { IconName } from '@/components/base/Icon';
import type { ColorName } from '@/theme/colors';
import type { SyncStatusKind } from '@/utils/account/syncStatus';

export const SYNC_STATUS_ICONS: Record<
  SyncStatusKind,
  { name: IconName; color: ColorName }
> = {
  inactive: { name: 'cloud-off-outline', color: 'textMuted' },
  signedOut: { name: 'cloud-outline', color: 'accent' },
  offline: { name: 'cloud-off-outline', color: 'warning' },
  attention: { name: 'cloud-alert-outline', color: 'warning' },
  active: { name: 'cloud-sync-outline', color: 'accent' },
  upToDate: { name: 'cloud-check-outline', color: 'positive' },
};
