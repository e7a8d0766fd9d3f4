import { inspect } from 'node:util';
import { Refusal } from '../../domain/errors';
import { Failure } from '../../src/services/failure';
import { createScene } from './steps/scene';
import { shorten, STEP_KINDS, type Step, type Story } from './story';
import { createChance } from './world/chance';
import { Interruption } from './world/phone';
import { MINUTE, SECOND } from './world/timeline';
import { createWorld, SECOND_DEVICE, type World } from './world/world';

const isSetback = (error: unknown) =>
  [Interruption, Refusal, Failure].some(kind => error instanceof kind);

async function playStep(
  world: World,
  { who, kind, seed, pause }: Step,
  lines: string[],
) {
  const phone = world.phones.find(({ name }) => name === who)!;
  const scene = createScene(world, phone, createChance(seed));
  phone.chance = createChance(seed + 1);
  try {
    if (phone.wantsSignIn() && scene.chance.oneIn(2)) {
      scene.details.push('after signing in again');
      // A clock that has jumped locks the app until it can ask the server for the time.
      if (phone.account()) {
        world.oracle.checkSignInIsDue(phone);
      }
      await phone.signIn();
    }
    await STEP_KINDS[kind].play(scene);
  } catch (error: any) {
    if (!isSetback(error)) {
      throw error;
    }
    scene.details.push(`but ${error.message}`);
  } finally {
    lines.push([`${who} ${kind}`, ...scene.details].join(', '));
  }
  await world.timeline.advance(pause);
  world.rethrow();
  world.oracle.checkMoment();
}

/** The faults stop. People sign in where asked and retry failed files; timers do all else. */
async function calmDown({ phones, timeline, oracle }: World) {
  for (const phone of phones) {
    Object.assign(phone, {
      writesUntilDeath: Infinity,
      writesUntilFull: Infinity,
    });
    phone.link.clearUp();
    phone.link.setOnline(true);
  }
  await timeline.advance(5 * MINUTE);
  for (const phone of phones.filter(({ wantsSignIn }) => wantsSignIn())) {
    oracle.checkSignInIsDue(phone);
    await phone.signIn();
  }
  for (const phone of phones) {
    if (phone.account().sync.status.get().failedFiles > 0) {
      await phone.waitFor(phone.account().uploads.retry());
    }
  }
  // Each round can unblock another device's work.
  for (const phone of oracle.hasRecoveryLapsed()
    ? [phones, phones, phones].flat()
    : []) {
    await phone.waitFor(phone.account().outbox.retry());
    await timeline.advance(2 * SECOND);
  }
  await timeline.advance(16 * MINUTE);
}

async function installAfresh({ phones, timeline, install }: World) {
  const installs = [];
  for (const phone of phones) {
    installs.push(await install(phone));
  }
  await timeline.advance(20 * SECOND);
  return installs;
}

/** Gives the oracle's tally, or the `failure`, with a line for each step that was played. */
export async function play({ pageLength, steps }: Story) {
  const world = createWorld(pageLength);
  const lines: string[] = [];
  // The app logs an error that it did not expect, and carries on.
  const { error: logError } = console;
  console.error = world.fail;
  try {
    await world.populate(steps.some(({ who }) => who === SECOND_DEVICE));
    for (const step of steps) {
      await playStep(world, step, lines);
    }
    lines.push('The faults stop');
    await calmDown(world);
    const installs = await installAfresh(world);
    world.rethrow();
    world.oracle.checkMoment({ isCalm: true });
    return { lines, ...(await world.oracle.checkEnd(installs)) };
  } catch (failure: any) {
    return { lines, failure };
  } finally {
    await world.remove();
    console.error = logError;
  }
}

/** The shortest story found that fails in the same way, in words. */
export async function explain(
  story: Story,
  { message }: Error,
): Promise<string> {
  const shortest = await shorten(
    story,
    async shorter => (await play(shorter)).failure?.message === message,
  );
  const { lines, failure } = await play(shortest);
  return [
    message,
    ...lines.map((line, place) => `${String(place + 1).padStart(3)}. ${line}`),
    inspect(failure.evidence ?? failure, { depth: 5, breakLength: 160 }),
  ].join('\n');
}
