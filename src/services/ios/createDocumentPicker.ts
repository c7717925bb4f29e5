import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from 'src/services/system';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickFile() {
      try {
        // In import mode, iOS copies the file to the app's temporary directory.
        const [file] = await pick({ mode: 'import' });
        const path = decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
        return { path, byteCount: (await stat(path)).size };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
