import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { Refusal } from '../../domain/errors';
import { drawingOf, signedContent } from '../../domain/signature';
import type { Visit } from '../../domain/visit';
import { MEDIA_FOLDER } from '../media/folder';
import type { Parts } from '../parts';
import { findRecord } from '../queries/record.queries';
import { receiptBlocks, type Voice } from './blocks';
import { toPdf } from './paper';
import { printableImage } from './printableImage';
import { CONTENT_FILE, drawingFileName, sealOf } from './seal';
import { WORDS } from './words';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const receiptQuerySchema = z.object({
  language: z.enum(['en', 'de']).default('en'),
  timeZone: z
    .string()
    .refine(isTimeZone, 'Expected a time zone such as Europe/Berlin')
    .default('UTC'),
});
type ReceiptQuery = z.output<typeof receiptQuerySchema>;

function voiceFor({ language, timeZone }: ReceiptQuery): Voice {
  const moments = new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    timeStyle: 'long',
    hourCycle: 'h23',
    timeZone,
  });
  return {
    ...WORDS[language],
    moment: at => moments.format(new Date(at)),
    number: value =>
      value.toLocaleString(language, { maximumSignificantDigits: 21 }),
  };
}

/** Made anew for each request, so it shows withdrawals, and an erasure leaves no copy behind. */
export async function makeReceipt(
  { store, dataDir, now }: Parts,
  orgId: string,
  visit: Visit,
  query: ReceiptQuery,
): Promise<Buffer> {
  const tenant = { store, orgId };
  const { signature, campaignId, agentId } = visit;
  const drawing = drawingOf(visit);
  const template = findRecord(tenant, 'templates', visit.templateId);
  if (visit.erasedAt) {
    throw new Refusal('erased');
  }
  if (!signature || !drawing?.remoteKey || !template) {
    throw new Refusal('not_found', 'No signature has arrived for this visit.');
  }
  const { mime, remoteKey } = drawing;
  const file = await readFile(join(dataDir, MEDIA_FOLDER, remoteKey));
  const signed = signedContent(visit, template, signature.address ?? '');
  const attachments = [
    {
      name: CONTENT_FILE,
      type: 'application/json',
      content: Buffer.from(signed),
    },
    { name: drawingFileName(drawing), type: mime, content: file },
  ];
  const evidence = {
    visit,
    signature,
    template,
    campaignName: findRecord(tenant, 'campaigns', campaignId)?.name,
    agentName: findRecord(tenant, 'users', agentId)?.displayName,
    image: printableImage(file),
    fileNames: attachments.map(({ name }) => name),
    isSealIntact:
      signature.sha256 ===
      sealOf(signed, { mime, sha256: hash('sha256', file) }),
  };
  const say = voiceFor(query);
  return toPdf({
    title: say.title,
    language: query.language,
    madeAt: new Date(now()),
    blocks: receiptBlocks(evidence, say),
    attachments,
    footer: (page, pages) => say.footer(visit.id, page, pages),
  });
}
