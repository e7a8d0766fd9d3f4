import { AGENT_STEPS } from './steps/agent.steps';
import { PLANNER_STEPS } from './steps/planner.steps';
import { FAULTS, REMEDIES } from './steps/trouble.steps';
import { createChance } from './world/chance';
import { CAST, SECOND_DEVICE } from './world/world';

export const STEP_KINDS = {
  ...PLANNER_STEPS,
  ...AGENT_STEPS,
  ...REMEDIES,
  ...FAULTS,
};

/** Some steps follow so closely that they meet a sync half way. */
const PAUSES = [0, 30, 100, 200, 1000, 3000, 10_000];
const PAGE_LENGTHS = [1000, 8000, undefined, undefined];
const OPENING = [
  ...Array(4).fill('assigns a task'),
  'waits while the server is backed up',
  ...Array(6).fill('assigns a task'),
  'has a clock that jumps',
];

/** A step has chance of its own, so it does the same when others are left out. */
export interface Step {
  who: string;
  kind: string;
  seed: number;
  pause: number;
}

export interface Story {
  pageLength?: number;
  steps: Step[];
}

/** Each story leaves out some faults and stresses some steps, so that stories differ widely. */
export function inventStory(seed: number, length: number): Story {
  const chance = createChance(seed);
  const lots = Object.entries(STEP_KINDS).flatMap(([kind, { weight }]) => {
    const stress = chance.pick(kind in FAULTS ? [0, 1, 1, 2] : [1, 1, 2]);
    return Array(weight * stress).fill(kind);
  });

  const north = chance.oneIn(4)
    ? { ...CAST.north, agent: ['Anna', SECOND_DEVICE, 'Ben'] }
    : CAST.north;

  function inventStep(kind: string): Step {
    const { planner, agent } = chance.oneIn(8) ? CAST.south : north;
    const who = chance.pick([
      ...(kind in AGENT_STEPS ? [] : planner),
      ...(kind in PLANNER_STEPS ? [] : agent),
    ]);
    return { who, kind, seed: chance.seed(), pause: chance.pick(PAUSES) };
  }

  return {
    pageLength: chance.pick(PAGE_LENGTHS),
    steps: Array.from({ length }, (_, place) =>
      inventStep(OPENING[place] ?? chance.pick(lots)),
    ),
  };
}

/** Leaves out ever smaller runs of steps, until the story needs each one that remains. */
export async function shorten(
  story: Story,
  stillFails: (shorter: Story) => Promise<boolean>,
): Promise<Story> {
  let { steps } = story;
  let size = steps.length;
  let lengthBefore;
  do {
    size = Math.ceil(size / 2);
    lengthBefore = steps.length;
    for (let end = steps.length; end > 0; end -= size) {
      const fewer = [
        ...steps.slice(0, Math.max(0, end - size)),
        ...steps.slice(end),
      ];
      if (await stillFails({ ...story, steps: fewer })) {
        steps = fewer;
      }
    }
  } while (size > 1 || steps.length < lengthBefore);
  return { ...story, steps };
}
