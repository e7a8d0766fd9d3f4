import { FILE_HEAD_BYTES, mediaTypeOf } from '../../../domain/fileType';
import type { DeclaredMedia, Media } from '../../../domain/media';
import type { AccountParts } from '../accountParts';
import { downloadFile } from '../api/media.api';
import { noteVisitFiles } from '../database/queries/file.queries';
import { Failure } from '../failure';
import type { MediaStore } from '../services.types';

const DOCUMENT_PREFIX = 'document-';

export const isDocumentCopy = (name: string) =>
  name.startsWith(DOCUMENT_PREFIX);

export function createMediaStore({
  client,
  database,
  device: { files, random },
  folder,
}: AccountParts): MediaStore {
  const loading = new Map<string, Promise<string>>();
  const pathOf = (name: string) => `${folder}/${name}`;

  async function download(apiPath: string, path: string): Promise<string> {
    await downloadFile(client, apiPath, path);
    const uri = await files.uriOf(path);
    // A hotel's login page answers 200 too.
    if (uri && mediaTypeOf(await files.read(uri, FILE_HEAD_BYTES))) {
      return uri;
    }
    await files.remove(path);
    throw new Failure('unreachable');
  }

  async function find(media: DeclaredMedia | Media): Promise<string> {
    const path = pathOf(media.id);
    const uri = await files.uriOf(path);
    if (uri) {
      return uri;
    }
    if ('visitId' in media) {
      await database.write(noteVisitFiles([media]));
    }
    return download(`/media/${media.id}`, path);
  }

  const load: MediaStore['load'] = media => {
    const uri =
      loading.get(media.id) ??
      find(media).finally(() => loading.delete(media.id));
    loading.set(media.id, uri);
    return uri;
  };

  return {
    pathOf,
    load,
    async open(media) {
      const { id, kind, mime, name = `${kind}.${mime.split('/')[1]}` } = media;
      await load(media);
      await files.open(pathOf(id), { name, mime });
    },
    // Nothing names the copy, so it goes at the next start, when no viewer shows it.
    async openDocument(apiPath, label) {
      const path = pathOf(DOCUMENT_PREFIX + random.uuid());
      await download(apiPath, path);
      await files.open(path, label);
    },
  };
}
