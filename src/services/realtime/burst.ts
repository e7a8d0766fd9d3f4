import type { TaskNews } from '../../../domain/protocol';
import { SECOND } from '../../../domain/time';
import type { Lifetime } from '../lifetime';

/** Longer than the gap between two packets on a weak link. */
const QUIET_MS = 20;
const LONGEST_BURST = SECOND;

/** Gathers the events that come close together, so that 500 assignments make one pull. */
export function gatherBursts(
  lifetime: Lifetime,
  onBurst: (news: TaskNews[]) => void,
): (news?: TaskNews) => void {
  const quiet = lifetime.timer();
  const deadline = lifetime.timer();
  let burst: Map<string, TaskNews> | undefined;

  function finish() {
    quiet.clear();
    deadline.clear();
    const news = [...(burst?.values() ?? [])];
    burst = undefined;
    onBurst(news);
  }

  return news => {
    if (!burst) {
      burst = new Map();
      deadline.set(LONGEST_BURST, finish);
    }
    if (news) {
      burst.set(news.type + news.taskId, news);
    }
    quiet.set(QUIET_MS, finish);
  };
}
