import type { Media } from './media';
import type { Visit } from './visit';

/** What an agent has entered. Only an erasure changes it. */
// prettier-ignore
const CONTENT = [
  'startedAt', 'submittedAt', 'geo', 'household', 'answers', 'consents', 'notes', 'followUp',
] as const;

function contentOf(visit: Partial<Visit>): Partial<Visit> {
  return Object.fromEntries(CONTENT.map(field => [field, visit[field]]));
}

const NO_CONTENT = contentOf({});

/** A visit for a device that has its content: only what the server and the office have made of it. */
export interface BriefVisit extends Omit<
  Visit,
  (typeof CONTENT)[number] | 'signature' | 'media'
> {
  signature?: { address?: string; sha256?: string };
  media: Pick<Media, 'uploadState' | 'remoteKey'>[];
}

export function toBrief(visit: Visit): BriefVisit {
  const { signature, media } = visit;
  return {
    ...visit,
    ...NO_CONTENT,
    signature: signature && {
      address: signature.address,
      sha256: signature.sha256,
    },
    media: media.map(({ uploadState, remoteKey }) => ({
      uploadState,
      remoteKey,
    })),
  };
}

/** Nothing, unless `held` is a version of the visit that still has its content. */
export function fromBrief(
  brief: BriefVisit,
  held: Visit | undefined,
): Visit | undefined {
  if (!held || held.erasedAt) {
    return undefined;
  }
  return {
    ...contentOf(held),
    ...brief,
    signature: held.signature && { ...held.signature, ...brief.signature },
    media: held.media.map((file, index) => ({
      ...file,
      remoteKey: undefined,
      ...brief.media[index],
    })),
  } as Visit;
}
