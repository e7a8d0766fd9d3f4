import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { OPERATIONS } from '../../domain/operations';
import { play } from './play';
import { AGENT_STEPS } from './steps/agent.steps';
import { PLANNER_STEPS } from './steps/planner.steps';
import { inventStory, shorten } from './story';

const SEEDS = [1, 2, 3, 4, 5, 6];
const STEPS = 200;

const outcomes = new Map();

test.each(SEEDS)(
  'nothing is lost in `npm run simulate -- --seed %i --runs 1`',
  async seed => {
    outcomes.set(seed, await play(inventStory(seed, STEPS)));
    expect(outcomes.get(seed).failure).toBeUndefined();
  },
);

test('the steps get every operation there is accepted', async () => {
  const round = [
    ...Array(5).fill('assigns a task'),
    ...Object.keys(AGENT_STEPS),
    ...['makes a visit', 'makes a visit', 'knocks in vain'],
    ...['adds an address', 'adds an address', 'adds an address'],
    ...Object.keys(PLANNER_STEPS),
    ...[
      'goes offline',
      'makes a visit',
      ...Array(6).fill('cancels a task'),
      'comes online',
    ],
  ];
  let missing = Object.entries(OPERATIONS).flatMap(([entity, actions]) =>
    Object.keys(actions).map(action => `${entity}/${action}`),
  );
  for (let seed = 0; missing.length > 0 && seed < 1500;) {
    const steps = [...round, ...round, ...round].map(kind => ({
      who: kind in PLANNER_STEPS ? 'Rosa' : 'Dario',
      kind,
      seed: (seed += 2),
      pause: 1000,
    }));
    const { accepted = [] } = await play({ steps });
    missing = missing.filter(name => !accepted.includes(name));
  }
  expect(missing).toEqual([]);
});

test('a story replays request for request', async () => {
  const { lines, trace } = outcomes.get(SEEDS[0]);
  expect(await play(inventStory(SEEDS[0], STEPS))).toMatchObject({
    lines,
    trace,
  });
});

test('a failing story is cut down to the steps that it needs', async () => {
  const story = inventStory(1, STEPS);
  const needed = [story.steps[3], story.steps[77], story.steps[199]];
  const shortest = await shorten(story, async ({ steps }) =>
    needed.every(step => steps.includes(step)),
  );
  expect(shortest.steps).toEqual(needed);
});

test('the oracle shares no code with the product', () => {
  const folder = join(__dirname, 'oracle');
  const source = readdirSync(folder).map(name =>
    readFileSync(join(folder, name)),
  );
  expect(source.join().match(/from '(?!\.\/|node:).*/g)).toBeNull();
});
