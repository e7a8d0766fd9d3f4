import { hash } from 'node:crypto';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import type { Media, MediaType } from '../../domain/media';
import { uploadFieldsSchema } from '../../domain/protocol';
import type { User } from '../../domain/user';
import type { Store } from '../database/store';
import { findRecord } from '../queries/record.queries';
import { checkMark } from '../sync/history';
import type { FileFacts } from './folder';

/** HEIC is a kind of HEIF, and a file's first bytes are read as the latter. */
const READ_AS: { [Type in MediaType]?: MediaType } = {
  'image/heic': 'image/heif',
};

/** The file that an upload's fields name, as the sender's own visit declared it. */
export function needDeclared(store: Store, user: User, fields: unknown): Media {
  const { id, visitId, kind, mime, mark } = parseOrRefuse(
    uploadFieldsSchema,
    fields,
  );
  checkMark(store, mark);
  const visit = findRecord({ store, orgId: user.orgId }, 'visits', visitId);
  const declared = visit?.media.find(item => item.id === id);
  if (visit?.agentId !== user.id) {
    throw new Refusal('not_found');
  }
  if (!declared) {
    throw new Refusal(visit.erasedAt ? 'erased' : 'not_found');
  }
  if (kind !== declared.kind || mime !== declared.mime) {
    throw new Refusal('file_mismatch');
  }
  return declared;
}

export function checkContent(declared: Media, facts: FileFacts): void {
  if (!facts.mime) {
    throw new Refusal('file_type');
  }
  if (
    facts.bytes !== declared.bytes ||
    facts.sha256 !== declared.sha256 ||
    facts.mime !== (READ_AS[declared.mime] ?? declared.mime)
  ) {
    throw new Refusal('file_mismatch');
  }
}

/** The same for every try, so a file that is sent twice lands on itself. */
export function remoteKeyOf(orgId: string, { id, sha256 }: Media): string {
  return hash('sha256', `${orgId} ${id} ${sha256}`);
}
