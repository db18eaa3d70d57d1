import Share, { type ShareOptions } from 'react-native-share';

import type { ShareOutcome, ShareSheet } from '@/types/files';

import { getFileUri } from './fileUri';

const openShareSheet = async (options: ShareOptions): Promise<ShareOutcome> => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
};

export const shareSheet: ShareSheet = {
  shareFile: (path, mimeType) =>
    openShareSheet({ url: getFileUri(path), type: mimeType }),
  shareText: text => openShareSheet({ message: text }),
};
