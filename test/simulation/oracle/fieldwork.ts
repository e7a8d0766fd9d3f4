import type { Erasures } from './erasures';
import type { Mirror, Revision } from './mirror';
import { asJson, demand, isSame } from './verdict';

/** Whether `whole` has all of `part`. The server may add fields, but no items to a list. */
function contains(whole, part): boolean {
  if (typeof part !== 'object' || typeof whole !== 'object') {
    return whole === part;
  }
  return (
    whole.length === part.length &&
    Object.keys(part).every(key => contains(whole[key], part[key]))
  );
}

const draftOn = ({ disk }, taskId: string) =>
  disk.query('SELECT content FROM drafts WHERE taskId = ?', [taskId])[0]
    ?.content;

const OPENS = `
  SELECT 1 FROM tasks JOIN addresses ON addresses.id = addressId
    JOIN campaigns ON campaigns.id = tasks.campaignId JOIN templates
  WHERE tasks.id = ? AND templates.id = ?`;

/** Knows what agents have entered, and holds phones and server to it. */
export function createFieldwork(mirror: Mirror, erasures: Erasures) {
  const files = new Map<string, Buffer>();
  const drafts = new Map<
    string,
    { phone; taskId: string; addressId: string; versions: any[] }
  >();
  const visits = new Map<string, { phone; visit; task; template }>();

  /** With two versions, a save is under way. With none, the draft may go. */
  function noteDraft(phone, taskId: string, ...versions) {
    drafts.delete(phone.name + taskId);
    if (versions.length > 0) {
      drafts.set(phone.name + taskId, {
        phone,
        taskId,
        ...phone.disk.query('SELECT addressId FROM tasks WHERE id = ?', [
          taskId,
        ])[0],
        versions: versions.map(each => JSON.stringify(each)),
      });
    }
  }

  /** However a submit ends, it must leave a draft or count as a visit. */
  async function noteSubmit(phone, visit, { task, template }, submit) {
    const { versions } = drafts.get(phone.name + task.id)!;
    noteDraft(phone, task.id);
    // A follow-up that is planned anew can get another id as it is sent.
    const followUp = visit.followUp && { ...visit.followUp, id: undefined };
    const sent = asJson({ ...visit, followUp });
    visits.set(visit.id, { phone, visit: sent, task, template });
    try {
      await submit();
    } catch (error) {
      if (draftOn(phone, task.id)) {
        visits.delete(visit.id);
        noteDraft(phone, task.id, JSON.parse(versions[0]));
      }
      throw error;
    }
    demand(
      !draftOn(phone, task.id),
      'A submitted visit is still a draft.',
      visit,
    );
  }

  function checkDrafts() {
    for (const { phone, taskId, addressId, versions } of drafts.values()) {
      const content = draftOn(phone, taskId);
      if (!content && erasures.mayTake({ taskId, addressId })) {
        continue;
      }
      demand(versions.includes(content), 'A draft vanished or changed.', {
        versions,
        content,
      });
      const { templateId, attachments, signature } = JSON.parse(content);
      demand(
        phone.disk.query(OPENS, [taskId, templateId])[0],
        'A draft can no longer be opened.',
        content,
      );
      for (const { id } of attachments.concat(signature?.drawing ?? [])) {
        // A file from a returned visit can be fetched again.
        const isSent = [...visits.values()].some(({ visit }) =>
          visit.media.some(file => file.id === id),
        );
        demand(
          isSent || phone.disk.fileNamed(id)?.equals(files.get(id)),
          'A draft lost a file.',
          content,
        );
      }
    }
  }

  function checkVisit({ id, before, after }: Revision) {
    const { phone, visit } = visits.get(id) ?? {};
    const evidence = { submitted: visit, before, after };
    demand(visit, 'The server has a visit that nobody submitted.', evidence);
    demand(
      after?.agentId === phone.user.id &&
        (after.erasedAt
          ? erasures.mayTake(after) && after.outcomeCode === visit.outcomeCode
          : contains(after, visit) && isSame(after.answers, visit.answers)),
      'A visit on the server is not as it was submitted.',
      evidence,
    );
    demand(
      after.review === 'Accepted' ||
        [undefined, 'Pending', after.review].includes(before?.review),
      'A visit’s verdict changed.',
      evidence,
    );
    demand(
      !visit.followUp || mirror.get('followUps', after.followUp.id),
      'A visit arrived without its follow-up.',
      evidence,
    );
  }

  return {
    files,
    visits,
    noteFile: (id: string, content: Buffer) => files.set(id, content),
    noteDraft,
    noteSubmit,
    checkDrafts,
    checkVisit,
  };
}
