import type { TaskNews } from '../../domain/protocol';
import { newsTypeOf } from '../../domain/taskNews';
import type { User } from '../../domain/user';
import type { FeedEntry } from '../queries/feed.queries';
import type { Revision } from '../sync/ledger';

/** Something has changed for one agent, or for an organisation's planners. */
export interface Notice {
  audience: string;
  news?: TaskNews;
}

export function audienceOf({ id, role, orgId }: User): string {
  return role === 'planner' ? orgId : id;
}

/** Planners hear of every revision, and an agent of what moved in their feed. */
export function noticesOf(
  orgId: string,
  revisions: Revision[],
  entries: FeedEntry[],
): Notice[] {
  const tasks = new Map(
    revisions.flatMap(revision =>
      revision.collection === 'tasks' ? [[revision.id, revision]] : [],
    ),
  );
  function noticeFor(
    audience: string,
    { collection, id }: Revision | FeedEntry,
  ): Notice {
    const revision = collection === 'tasks' ? tasks.get(id) : undefined;
    if (!revision?.record) {
      return { audience };
    }
    const { record, before } = revision;
    const isFormerHolder = audience !== orgId && audience !== record.assigneeId;
    const type = isFormerHolder ? 'task.updated' : newsTypeOf(record, before);
    return { audience, news: { type, taskId: id } };
  }
  return [
    ...revisions.map(revision => noticeFor(orgId, revision)),
    ...entries.map(entry => noticeFor(entry.userId, entry)),
  ];
}

/** Each audience's events, with every task named once. None means that no task is concerned. */
export function newsByAudience(notices: Notice[]): Map<string, TaskNews[]> {
  const byAudience = new Map<string, TaskNews[]>();
  const told = new Set<string>();
  for (const { audience, news } of notices) {
    const events = byAudience.get(audience) ?? [];
    byAudience.set(audience, events);
    const key = `${audience}/${news?.type}/${news?.taskId}`;
    if (news && !told.has(key)) {
      told.add(key);
      events.push(news);
    }
  }
  return byAudience;
}
