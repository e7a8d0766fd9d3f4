import { hash } from 'node:crypto';
import type { DeclaredMedia } from '../../domain/media';
import {
  need,
  put,
  type Change,
  type RecordSource,
} from '../../domain/records';
import {
  drawingOf,
  signedAddress,
  signedContent,
} from '../../domain/signature';

export const CONTENT_FILE = 'signed-content.json';

type Drawing = Pick<DeclaredMedia, 'mime' | 'sha256'>;

export function drawingFileName({ mime }: Pick<Drawing, 'mime'>): string {
  return mime.replace('image/', 'signature.');
}

/** What `sha256sum signed-content.json signature.png | sha256sum` prints. */
export function sealOf(content: string, drawing: Drawing): string {
  return hash(
    'sha256',
    `${hash('sha256', content)}  ${CONTENT_FILE}\n${drawing.sha256}  ${drawingFileName(drawing)}\n`,
  );
}

/** Seals a visit as it arrives. Its signature's image follows, and is taken only with the declared hash. */
export function sealVisit(records: RecordSource, change: Change): Change {
  const { collection, id, record: visit } = change;
  if (collection !== 'visits' || !visit || records.get('visits', id)) {
    return change;
  }
  const { signature, templateId, addressId } = visit;
  const drawing = drawingOf(visit);
  if (!signature || !drawing) {
    return change;
  }
  const template = need(records, 'templates', templateId);
  const address =
    signature.address ?? signedAddress(need(records, 'addresses', addressId));
  const sha256 = sealOf(signedContent(visit, template, address), drawing);
  return put('visits', {
    ...visit,
    signature: { sha256, ...signature, address },
  });
}
