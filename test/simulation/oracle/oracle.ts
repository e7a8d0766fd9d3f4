import { createHash } from 'node:crypto';
import {
  checkAgainstInstall,
  checkInstall,
  checkScreen,
  unsettledOn,
} from './devices';
import { createEditJudge } from './edits';
import { createErasures } from './erasures';
import { createFieldwork } from './fieldwork';
import { createMirror } from './mirror';
import { createOperationLog } from './operations';
import { checkPage, sightOf } from './sight';
import { checkStatuses, type Push } from './statuses';
import { demand, isSame } from './verdict';
import { readPage, readPush, readResults } from './wire';

const FOURTEEN_DAYS = 14 * 24 * 3600 * 1000;

/**
 * Judges a story by what people did, what crossed the wire and what the disks hold. Nothing in
 * this folder imports the product.
 */
export function createOracle(host, phones, now: () => number) {
  const mirror = createMirror(host.query);
  const erasures = createErasures(mirror);
  const fieldwork = createFieldwork(mirror, erasures);
  const operations = createOperationLog(mirror);
  const edits = createEditJudge(mirror, erasures, now);
  const trace = createHash('sha256');
  const tokens = new Map<string, string>();
  const holders = new Set<string>();
  const events: { user; taskId: string }[] = [];
  const tally = {
    requests: 0,
    restores: 0,
    visits: 0,
    files: 0,
    heldVisits: 0,
  };
  let firstRestoreAt = Infinity;

  function takeRevisions(push?: Push) {
    const revisions = mirror.refresh();
    for (const revision of revisions) {
      const { collection, id, before, after } = revision;
      if (collection === 'visits') {
        fieldwork.checkVisit(revision);
      } else if (collection === 'tasks') {
        operations.noteTask(revision);
        holders.add(after.assigneeId + id);
      } else if (collection === 'templates' && before && after) {
        demand(isSame(before, after), 'A version of a form changed.', revision);
      }
    }
    checkStatuses(mirror, revisions, push);
    return revisions;
  }

  function noteExchange(phone, { path, headers, body }, { status, text }) {
    const route = path.split('?')[0];
    tally.requests += 1;
    trace.update(`${now()} ${phone.name} ${route} ${status}`);
    if (status !== 200) {
      return;
    }
    if (route === '/sync/push') {
      const push = readPush({ headers, body });
      const accepted = operations.notePush(
        phone,
        push.operations,
        readResults(text, push.operations),
      );
      const proven = push.operations.filter(({ proof }) => proof);
      edits.check(
        takeRevisions({ userId: phone.user.id, accepted, proven }),
        accepted,
        push.sentAt,
      );
    } else if (route === '/media') {
      takeRevisions();
    } else if (route === '/sync/pull') {
      tokens.set(phone.name, headers.Authorization);
      checkPage(mirror, phone.user, now(), readPage(text));
    }
  }

  async function checkFiles({ id, media }) {
    const planner = phones.find(
      ({ user }) =>
        user.role === 'planner' && user.orgId === mirror.ownerOf(id),
    );
    for (const file of media) {
      const { content } = await host.answer({
        method: 'GET',
        path: `/media/${file.id}`,
        headers: { Authorization: tokens.get(planner.name) },
        body: Buffer.alloc(0),
      });
      demand(
        file.uploadState === 'Done' &&
          content.equals(fieldwork.files.get(file.id)),
        'A file did not reach the office as it was.',
        file,
      );
      tally.files += 1;
    }
  }

  async function checkVisits() {
    for (const { phone, visit, task, template } of fieldwork.visits.values()) {
      const stored = mirror.get('visits', visit.id);
      const held = unsettledOn(phone).find(
        ({ payload }) => JSON.parse(payload).id === visit.id,
      );
      const isExcused = operations.isUnvouched(task);
      demand(
        stored || (held && isExcused),
        'A submitted visit did not reach the office.',
        { visit, held },
      );
      demand(
        isExcused || isSame(mirror.get('templates', template.id), template),
        'A visit’s form is not the one that its agent saw.',
        { template, now: mirror.get('templates', template.id) },
      );
      tally[stored ? 'visits' : 'heldVisits'] += 1;
      await checkFiles(stored ?? { media: [] });
    }
  }

  return {
    noteExchange,
    noteEvent: ({ user }, { taskId }) =>
      taskId && events.push({ user, taskId }),
    noteEdit: edits.noteEdit,
    noteFile: fieldwork.noteFile,
    noteDraft: fieldwork.noteDraft,
    noteSubmit: fieldwork.noteSubmit,
    noteErasure: erasures.note,
    noteBackup: operations.noteBackup,
    noteOperatorCommand: () => takeRevisions(),
    noteRestore() {
      operations.noteRestore();
      mirror.reload();
      phones.forEach(phone => (phone.mayNeedSignIn = true));
      tally.restores += 1;
      firstRestoreAt = Math.min(firstRestoreAt, now());
    },

    /** Resent work waits for 14 days by itself. After that it takes a Retry. */
    hasRecoveryLapsed: () => now() - firstRestoreAt > FOURTEEN_DAYS,

    checkSignInIsDue: ({ name, mayNeedSignIn, signedInAt }) =>
      demand(
        mayNeedSignIn || now() - signedInAt > FOURTEEN_DAYS,
        'The app asks for a sign-in without cause.',
        name,
      ),

    checkMoment({ isCalm = false } = {}) {
      fieldwork.checkDrafts();
      phones.forEach(
        phone => phone.user.role === 'agent' && checkScreen(phone, isCalm),
      );
      for (const { user, taskId } of events.splice(0)) {
        demand(
          user.role === 'planner'
            ? mirror.ownerOf(taskId) === user.orgId
            : holders.has(user.id + taskId),
          'A socket told of someone else’s task.',
          { user, taskId },
        );
      }
    },

    /** `installs` has a fresh install for each phone. */
    async checkEnd(installs) {
      await checkVisits();
      operations.checkRecovered();
      const visits = [...fieldwork.visits.values()].map(({ visit }) => visit);
      erasures.checkGone(visits, host, phones);
      phones.forEach((phone, place) => {
        const waiting = unsettledOn(phone).filter(
          ({ state }) => state === 'pending',
        );
        demand(
          tally.restores > 0 || waiting.length === 0,
          'An operation is stuck.',
          waiting,
        );
        checkInstall(installs[place], sightOf(mirror, phone.user, now()));
        checkAgainstInstall(phone, installs[place]);
      });
      return {
        tally,
        accepted: operations.acceptedNames(),
        trace: trace.digest('hex'),
      };
    },
  };
}
