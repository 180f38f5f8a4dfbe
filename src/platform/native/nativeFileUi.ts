import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileUi } from '../files';

function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

export const nativeFileUi: FileUi = {
  async pickFiles(options) {
    try {
      const documents = await pick({
        mode: 'import',
        allowMultiSelection: options.allowsMultiple,
        type: types[options.type],
      });
      return documents.map(({ uri, name, type, size }) => ({
        uri,
        name: name ?? 'file',
        mime: type ?? 'application/octet-stream',
        sizeBytes: size ?? new File(uri).size,
      }));
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return [];
      }
      throw error;
    }
  },

  deletePickedCopy({ uri }) {
    // Every picker of iOS returns a copy. Android's document picker returns the original.
    const isCopy = Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
    if (isCopy && new File(uri).exists) {
      new File(uri).delete();
    }
  },

  async openFile({ uri, name, mime }) {
    try {
      await viewDocument({ uri, mimeType: mime, headerTitle: name });
      return true;
    } catch (error) {
      if (hasErrorCode(error, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) {
        return false;
      }
      throw error;
    }
  },

  shareFile: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),
};
