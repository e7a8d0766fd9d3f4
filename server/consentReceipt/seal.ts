import { hash } from 'node:crypto';
import type { DeclaredMedia } from '../../domain/media';
import { need, type RecordSource } from '../../domain/records';
import {
  drawingOf,
  signedAddress,
  signedContent,
} from '../../domain/signature';
import type { Visit } from '../../domain/visit';
import type { Ledger } from '../sync/ledger';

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

function sealed(visit: Visit, records: RecordSource): Visit {
  const { signature, templateId, addressId } = visit;
  const drawing = drawingOf(visit);
  if (!signature || !drawing) {
    return visit;
  }
  const template = need(records, 'templates', templateId);
  const address =
    signature.address ?? signedAddress(need(records, 'addresses', addressId));
  const sha256 = sealOf(signedContent(visit, template, address), drawing);
  return { ...visit, signature: { sha256, ...signature, address } };
}

/** Seals visits as they arrive. A signature's image follows, and is taken only with the declared hash. */
export function sealNewVisits(ledger: Ledger): void {
  for (const revision of ledger.revisions) {
    if (
      revision.collection === 'visits' &&
      revision.record &&
      !revision.before
    ) {
      revision.record = sealed(revision.record, ledger);
    }
  }
}
