import { Platform } from 'react-native';
import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { LIMITS } from '../../../../domain/limits';
import type { FilePicker, LooseFile } from '../files.types';
import { explainCopyError } from './files';
import { toDiskPath } from './paths';

const FILE_TYPES = {
  attachment: [types.pdf, types.images],
  // Android labels a CSV file with any of several types, by the app that saved it.
  csv: Platform.OS === 'ios' ? [types.csv, types.plainText] : [types.allFiles],
};

// iOS would look for an image without an ending under ".png".
const COPY_NAME = 'picked.tmp';

async function toLooseFile(picked: DocumentPickerResponse): Promise<LooseFile> {
  const { uri, size } = picked;
  const name = picked.name ?? '';
  // A file of this size is likely to be refused, so it is not worth the wait for a copy.
  if (size !== null && size > LIMITS.fileBytes) {
    return { uri, name, bytes: size };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw await explainCopyError(copy.copyError);
  }
  const { size: bytes } = await stat(toDiskPath(copy.localUri));
  return { uri: copy.localUri, name, bytes };
}

export const picker: FilePicker = {
  async pick(kind) {
    try {
      const [picked] = await pick({ type: FILE_TYPES[kind] });
      return await toLooseFile(picked);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return undefined;
      }
      throw error;
    }
  },
};
