import { strToU8, zipSync, type Zippable } from 'fflate';
import { answerTo } from '../../../domain/answer';
import type { Media } from '../../../domain/media';
import type { Instant } from '../../../domain/time';
import { withdrawalOf } from '../../../domain/withdrawal';
import type { CustomerFile } from '../../services/database/queries/customer.queries';

const pathOf = ({ id, kind, mime }: Media) =>
  `files/${kind}-${id}.${mime.split('/')[1]}`;

const hasArrived = ({ uploadState }: Media) => uploadState === 'Done';

/** A file that a returned visit passed on to the next is there once. */
export function filesOf({ visits }: CustomerFile): Media[] {
  const media = visits.flatMap(({ visit }) => visit.media).filter(hasArrived);
  return [...new Map(media.map(item => [item.id, item])).values()];
}

/** The household has no forms to look ids up in, so questions and consents are spelt out. */
function spellOut({
  visit,
  template,
  campaign,
}: CustomerFile['visits'][number]) {
  return {
    campaign,
    ...visit,
    answers: template.questions.flatMap(({ id, label }) => {
      const answer = answerTo(visit.answers, id);
      return answer === undefined ? [] : { question: label, answer };
    }),
    consents: visit.consents.map(consent => ({
      text: template.consentTexts.find(({ id }) => id === consent.consentTextId)
        ?.text,
      ...consent,
      withdrawnAt: withdrawalOf(visit, consent.consentTextId)?.at,
    })),
    media: visit.media.map(item => ({
      path: hasArrived(item) ? pathOf(item) : null,
      ...item,
    })),
  };
}

/** A ZIP of whole records, so that a field which is added to them later cannot be left out. */
export async function toArchive(
  file: CustomerFile,
  exportedAt: Instant,
  read: (media: Media) => Promise<Uint8Array>,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const records = {
    exportedAt,
    ...file,
    tasks: file.tasks.map(({ task, campaign }) => ({ campaign, ...task })),
    visits: file.visits.map(spellOut),
  };
  const entries: Zippable = {
    'data.json': strToU8(JSON.stringify(records, null, 2)),
  };
  const media = filesOf(file);
  for (const [index, item] of media.entries()) {
    onProgress(index / media.length);
    entries[pathOf(item)] = await read(item);
  }
  // Photos and PDFs are compressed already.
  return zipSync(entries, { level: 0 });
}
