import { entryOf } from '../../domain/entryOf';
import type { TaskNews } from '../../domain/protocol';
import { newsTypeOf } from '../../domain/taskNews';
import type { User } from '../../domain/user';
import { shortId, type ShortId } from '../database/shortId';
import type { FeedEntry } from '../queries/feed.queries';
import type { Position, Revision } from '../queries/record.queries';

/** One agent, or by its id an organisation's planners. */
export type Audience = ShortId | string;

/** Something has changed for an audience. */
export interface Notice {
  audience: Audience;
  news?: TaskNews;
}

export function audienceOf({ id, role, orgId }: User): Audience {
  return role === 'planner' ? orgId : shortId(id);
}

/** Planners hear of every revision, and an agent of what moved in their feed. */
export function noticesOf(
  orgId: string,
  revisions: readonly Revision[],
  entries: FeedEntry[],
): Notice[] {
  const byPosition = new Map<Position, Revision>();
  revisions.forEach(revision => byPosition.set(revision.position, revision));
  function noticeFor(audience: Audience, revision?: Revision): Notice {
    if (revision?.collection !== 'tasks' || !revision.record) {
      return { audience };
    }
    const { id, record, before } = revision;
    const isFormerHolder =
      audience !== orgId && audience !== shortId(record.assigneeId);
    const type = isFormerHolder ? 'task.updated' : newsTypeOf(record, before);
    return { audience, news: { type, taskId: id } };
  }
  return [
    ...revisions.map(revision => noticeFor(orgId, revision)),
    ...entries.map(entry =>
      noticeFor(entry.agent, byPosition.get(entry.position)),
    ),
  ];
}

/** Each audience's events, with every task named once. None means that no task is concerned. */
export function newsByAudience(notices: Notice[]): Map<Audience, TaskNews[]> {
  const byAudience = new Map<Audience, TaskNews[]>();
  const told = new Set<string>();
  for (const { audience, news } of notices) {
    const events = entryOf(byAudience, audience, Array);
    const key = `${audience}/${news?.type}/${news?.taskId}`;
    if (news && !told.has(key)) {
      told.add(key);
      events.push(news);
    }
  }
  return byAudience;
}
