import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import type { DocumentPicker } from '@/types/files';

import { getFilePath } from './fileUri';
import { hasErrorCode } from './nativeError';

// Each copy gets its own directory. A provider's display name may not be a valid file name.
const COPY_FILE_NAME = 'document';

const copyToCache = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy uri "${uri}": ${copy.copyError}`);
  }
  return getFilePath(copy.localUri);
};

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    try {
      // No type filter: providers disagree on the MIME types of CSV and zip files.
      const [{ uri, name }] = await pick({ mode: 'import' });
      const path = await copyToCache(uri);
      const { size } = await RNFS.stat(path);
      return { path, name: name ?? COPY_FILE_NAME, sizeBytes: size };
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
