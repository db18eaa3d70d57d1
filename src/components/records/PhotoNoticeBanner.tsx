import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { PhotoNotice } from '@/hooks/editor/usePhotoDrafts';
import { useRunAction } from '@/hooks/useRunAction';
import { useServices } from '@/store/ServicesContext';
import type { PhotoDraft } from '@/types/photos';

const SOURCE_MESSAGES = {
  camera: {
    deniedTitle: 'Camera access is off',
    denied:
      'To take photos, allow Camera for Tonecase in your system settings. You can still choose from your library.',
    unavailable:
      'No camera is available. You can still choose from your library.',
    pickFailed:
      'Couldn’t take the photo. Try again, or choose from your library.',
  },
  library: {
    deniedTitle: 'Photo access is off',
    denied:
      'To choose photos, allow Photos for Tonecase in your system settings. You can still use the camera.',
    unavailable: 'No photo library is available. You can still use the camera.',
    pickFailed: 'Couldn’t get photos from your library. Try again.',
  },
};

type PermissionNoticeProps = { title: string; message: string };

const PermissionNotice = ({
  title,
  message,
}: PermissionNoticeProps): ReactNode => {
  const { photoPicker } = useServices();
  const runAction = useRunAction();

  const openSettings = () =>
    runAction(photoPicker.openSystemSettings, 'Couldn’t open your settings.');

  return (
    <Banner
      variant="warning"
      title={title}
      message={message}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
};

type PhotoNoticeBannerProps = {
  notice: PhotoNotice;
  onCrop: (draft: PhotoDraft) => void;
};

export const PhotoNoticeBanner = ({
  notice,
  onCrop,
}: PhotoNoticeBannerProps): ReactNode => {
  switch (notice.kind) {
    // The cropper waits for a tap, because iOS cannot present it while the picker is closing.
    case 'cropOffer':
      return (
        <Banner
          icon="check-circle-outline"
          message="Photo added"
          action={{
            label: 'Crop',
            'aria-label': 'Crop new photo',
            onPress: () => onCrop(notice.draft),
          }}
        />
      );
    case 'denied':
      return (
        <PermissionNotice
          title={SOURCE_MESSAGES[notice.source].deniedTitle}
          message={SOURCE_MESSAGES[notice.source].denied}
        />
      );
    case 'cropDenied':
      return (
        <PermissionNotice
          title="Storage access is off"
          message="To crop photos, allow Storage for Tonecase in your system settings. Your photo is still here as it was."
        />
      );
    case 'unavailable':
    case 'pickFailed':
      return (
        <Banner
          variant="error"
          message={SOURCE_MESSAGES[notice.source][notice.kind]}
        />
      );
    case 'unreadable':
      return (
        <Banner
          variant="error"
          message={`Couldn’t add ${
            notice.totalCount === 1
              ? 'that photo'
              : `${notice.failedCount} of ${notice.totalCount} photos`
          }. The file may be damaged, or your storage may be full.`}
        />
      );
    case 'cropFailed':
      return (
        <Banner
          variant="error"
          message="Couldn’t crop that photo. It’s still here as it was."
        />
      );
    case 'notDownloaded':
      return (
        <Banner
          variant="error"
          message="That photo hasn’t arrived yet. Crop it once it has synced."
        />
      );
  }
};
