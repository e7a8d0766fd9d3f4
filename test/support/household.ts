import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { declareMedia, intent, newDoor, newVisit, PDF, PNG } from './samples';

/** A household whose every detail can be found by a search of raw bytes. */

const TRACES = /quenstedt|2312599|48\.13579/i;
const NAME = 'Ottilie Quenstedt';
const PHONE = '+49 30 2312599';
export const NOTE = 'Ask for Mrs Quenstedt';

const marked = (content: Buffer) => Buffer.concat([content, Buffer.from(NAME)]);
export const contentOf = ({ mime }) => marked(mime === 'image/png' ? PNG : PDF);

export const theirDoor = (agentId: string) =>
  newDoor(agentId, {
    address: { accessNotes: NOTE },
    customer: { name: NAME, phone: PHONE },
  });

export function theirVisit(door, fields = {}) {
  const media = [
    ['signature', 'image/png'],
    ['photo', 'image/png'],
    ['file', 'application/pdf'],
  ].map(([kind, mime]) => ({
    ...declareMedia(kind, contentOf({ mime }), mime),
    ...(kind === 'file' ? { name: 'Quenstedt lease.pdf' } : { caption: NOTE }),
  }));
  const { payload } = newVisit(door);
  return intent('visit/submit', {
    ...payload,
    geo: { lat: 48.13579, lng: 11.5, accuracyM: 5 },
    household: { name: NAME, phone: PHONE },
    answers: { ...payload.answers, provider: NOTE },
    consents: payload.consents.map(consent => ({ ...consent, givenBy: NAME })),
    notes: NOTE,
    followUp: {
      id: randomUUID(),
      type: 'Call',
      dueDate: '2099-01-01',
      note: NOTE,
    },
    signature: { ...payload.signature, signerName: NAME, mediaId: media[0].id },
    media,
    ...fields,
  });
}

export const theirKnock = ({ taskId }, result = 'NoAnswer') =>
  intent('attempt/record', {
    id: randomUUID(),
    taskId,
    result,
    at: new Date().toISOString(),
    note: NOTE,
  });

export async function submitOverWire(client, door, fields?) {
  const { payload: visit } = theirVisit(door, fields);
  await client.must([intent('visit/submit', visit)]);
  for (const file of visit.media) {
    await client.upload(visit.id, file, contentOf(file));
  }
  return visit;
}

/** The files, at any depth, in which any trace of the household is left. */
export function filesWithTraces(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .filter(({ parentPath, name }) =>
      TRACES.test(readFileSync(join(parentPath, name), 'latin1')),
    )
    .map(({ name }) => name);
}
