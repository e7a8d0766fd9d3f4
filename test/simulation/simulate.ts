import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { InvalidArgumentError, program } from 'commander';
import { explain, play } from './play';
import { inventStory } from './story';

function wholeNumber(text: string): number {
  if (!/^\d{1,9}$/.test(text)) {
    throw new InvalidArgumentError('Use a whole number.');
  }
  return Number(text);
}

const options = program
  .name('npm run simulate --')
  .option(
    '--seed <number>',
    'the first run’s seed; each run adds one',
    wholeNumber,
    1,
  )
  .option('--runs <number>', 'how many stories to play', wholeNumber, 100)
  .option('--steps <number>', 'the length of each', wholeNumber, 200)
  .option(
    '--jobs <number>',
    'how many processes share them',
    wholeNumber,
    availableParallelism(),
  )
  .parse()
  .opts();

async function run(seed: number) {
  const story = inventStory(seed, options.steps);
  const { failure, tally, accepted } = await play(story);
  return failure
    ? { report: `Seed ${seed}: ${await explain(story, failure)}` }
    : { counts: { runs: 1, operations: accepted.length, ...tally } };
}

/** Hands out seeds until they are used up, or one has failed. */
async function lead() {
  const totals: Record<string, number> = {};
  let nextSeed = options.seed;

  async function employ() {
    const worker = cluster.fork();
    worker.on('exit', status => status === 0 || process.exit(1));
    await once(worker, 'message');
    while (nextSeed < options.seed + options.runs && !process.exitCode) {
      worker.send(nextSeed++);
      const [{ report, counts = {} }] = await once(worker, 'message');
      for (const name of Object.keys(counts)) {
        totals[name] = (totals[name] ?? 0) + counts[name];
      }
      if (report) {
        console.log(report);
        process.exitCode = 1;
      }
    }
    worker.disconnect();
  }

  const length = Math.max(1, Math.min(options.jobs, options.runs));
  await Promise.all(Array.from({ length }, employ));
  console.log('Passed:', totals);
}

if (cluster.isPrimary) {
  void lead();
} else {
  process.on('message', async (seed: number) => process.send!(await run(seed)));
  process.send!('ready');
}
