import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { foldersOf, nativeError } from './common';

/** After the document picker's FileOperations, the viewer's module and expo-sharing's. */
export function createDocuments(host) {
  const folders = foldersOf(host);

  function handOver(uri, mime) {
    const path = fileURLToPath(uri);
    documents.handedOver.push({
      name: basename(path),
      mime,
      content: readFileSync(path, 'utf8'),
    });
  }

  const RNDocumentPicker = {
    async pick({ type }) {
      documents.offeredTypes = type;
      if (!documents.choice) {
        throw nativeError('OPERATION_CANCELED');
      }
      const { name, size } = documents.choice;
      return [
        {
          uri: 'content://documents/7',
          name,
          size,
          type: null,
          nativeType: null,
        },
      ];
    },

    async keepLocalCopy({ files: [{ uri: sourceUri, fileName }] }) {
      const { content, copyError } = documents.choice;
      if (copyError) {
        return [{ status: 'error', sourceUri, copyError }];
      }
      const path = `${mkdtempSync(`${folders.caches}/`)}/${fileName}`;
      writeFileSync(path, content);
      return [
        { status: 'success', sourceUri, localUri: pathToFileURL(path).href },
      ];
    },
  };

  const RNDocumentViewer = {
    async viewDocument(uri, _permissions, mime) {
      if (!documents.hasViewer) {
        throw nativeError('UNABLE_TO_OPEN_FILE_TYPE');
      }
      handOver(uri, mime);
    },
  };

  const documents = {
    /** What the user picks next. Nothing is a cancel. */
    choice: undefined,
    offeredTypes: [],
    hasViewer: true,
    handedOver: [],
    modules: { RNDocumentPicker, RNDocumentViewer },
    expoModules: {
      ExpoSharing: {
        shareAsync: async (uri, { mimeType }) => handOver(uri, mimeType),
      },
    },
  };
  return documents;
}
