import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { MINUTE, toInstant } from '../../domain/time';
import { declareMedia, newVisit } from '../../test/support/samples';
import { SURVEY, type SampleCampaign } from './campaigns';
import { drawHouse, drawSignature, drawWallBox } from './pictures';

export interface VisitedDoor {
  taskId: string;
  templateId: string;
  campaign: SampleCampaign;
  customerName: string;
  seed: number;
}

export const dayFromToday = (days: number) =>
  addDays(Date.now(), days).toLocaleDateString('sv');

/** Drawing is slow, and the first start waits for it. So visits share a few pictures of each kind. */
const VARIANTS = 5;
const drawn: Record<string, Buffer> = {};

function picture(kind: string, draw: typeof drawHouse, seed: number) {
  const variant = seed % VARIANTS;
  const content = (drawn[draw.name + variant] ??= Buffer.from(draw(variant)));
  return { media: declareMedia(kind, content), content };
}

/** A signed visit, and the files that it declares. */
export function sampleVisit(door: VisitedDoor, startedAt: number) {
  const { campaign, customerName, seed } = door;
  const submittedAt = startedAt + (4 + (seed % 5)) * MINUTE;
  const at = toInstant(submittedAt);
  const drawing = picture('signature', drawSignature, seed);
  const photos = (
    campaign === SURVEY ? [drawHouse, drawWallBox] : [drawHouse]
  ).map(draw => picture('photo', draw, seed));
  const files = [drawing, ...photos];
  const { next, ...findings } = campaign.findings(
    seed,
    photos.map(({ media }) => media.id),
  );

  const submit = newVisit(door, {
    serviceTier: undefined,
    ...findings,
    startedAt: toInstant(startedAt),
    submittedAt: at,
    geo: { lat: 52.5 + seed / 5000, lng: 13.6 + seed / 9000, accuracyM: 8 },
    consents: campaign.fields.consentTexts.map(({ id, mandatory }) => ({
      id: randomUUID(),
      consentTextId: id,
      textVersion: 1,
      accepted: mandatory || seed % 2 === 0,
      givenBy: customerName,
      at,
    })),
    followUp: next && {
      ...next,
      id: randomUUID(),
      dueDate: dayFromToday((seed % 7) - 1),
    },
    signature: {
      id: randomUUID(),
      signerName: customerName,
      mediaId: drawing.media.id,
      at,
    },
    media: files.map(({ media }) => media),
  });
  return { submit, submittedAt, files };
}
