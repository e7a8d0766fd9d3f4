import { answerTo, isAnswered, shownQuestions, type Answers } from '../answer';
import { Refusal } from '../errors';
import { isReplanned } from '../followUp';
import { deriveId } from '../ids';
import type { Media } from '../media';
import { need, put, type Change } from '../records';
import { visitProblems } from '../submitConditions';
import { isOpen, type Task, type TaskDeed } from '../task';
import { outcomeOf, type FormTemplate } from '../template';
import { isClockWrong } from '../time';
import {
  submissionSchema,
  type LateReason,
  type Submission,
  type Visit,
} from '../visit';
import { shareConsent } from '../withdrawal';
import { needOwnFollowUp, taskFromFollowUp } from './followUp.operations';
import { defineRule, type Context } from './rule';
import { advance, cancelled, needHeldTask } from './taskSteps';

/**
 * A visit is kept even if the conversion that made its task was refused, or has yet to be resent.
 * At a door that must not be contacted, the task is born cancelled.
 */
function unmadeConversion(
  { taskId, convertedFrom }: Submission,
  context: Context,
): Task | undefined {
  if (
    !convertedFrom ||
    context.records.get('tasks', taskId) ||
    deriveId('task', convertedFrom) !== taskId
  ) {
    return undefined;
  }
  const followUp = needOwnFollowUp(convertedFrom, context);
  const task = taskFromFollowUp(followUp, context);
  return need(context.records, 'addresses', task.addressId).doNotContact
    ? cancelled(task, context)
    : task;
}

function lateReason(
  task: Task,
  { afterReturnOf }: Submission,
  agentId: string,
): LateReason | undefined {
  if (task.status === 'Cancelled') {
    return 'Cancelled';
  }
  if (task.assigneeId !== agentId) {
    return 'Reassigned';
  }
  const missedReturn =
    task.status === 'Returned' && afterReturnOf !== task.visitId;
  return missedReturn || !isOpen(task.status) ? 'Superseded' : undefined;
}

/** Files carried over from a returned visit have already arrived. */
function mediaOf(
  { id, media, afterReturnOf }: Submission,
  { records, actor }: Context,
): Media[] {
  const returned = afterReturnOf
    ? records.get('visits', afterReturnOf)
    : undefined;
  const earlier = returned?.agentId === actor.id ? returned.media : [];
  return media.map(item => {
    const same = earlier.find(
      before => before.id === item.id && before.sha256 === item.sha256,
    );
    return {
      visitId: id,
      uploadState: same?.uploadState ?? 'Pending',
      remoteKey: same?.remoteKey,
      ...item,
    };
  });
}

/** A consent that is carried over from a returned visit stays withdrawn. */
function inheritedWithdrawals(
  submission: Submission,
  { records }: Context,
): Visit['withdrawals'] {
  const { afterReturnOf } = submission;
  const returned = afterReturnOf
    ? records.get('visits', afterReturnOf)
    : undefined;
  return returned?.withdrawals?.filter(({ consentTextId }) =>
    shareConsent(submission, returned, consentTextId),
  );
}

function shownAnswers({ questions }: FormTemplate, answers: Answers): Answers {
  const shown: Answers = {};
  for (const { id } of shownQuestions(questions, answers)) {
    const answer = answerTo(answers, id);
    if (isAnswered(answer)) {
      shown[id] = answer;
    }
  }
  return shown;
}

function toVisit(
  submission: Submission,
  task: Task,
  template: FormTemplate,
  context: Context,
): Visit {
  const { actor, deviceAt, now, clockOffsetMs } = context;
  const { id: visitId, answers, consents, signature } = submission;
  // After an erasure, a device has only the outcome left to send.
  const problems = task.erasedAt ? [] : visitProblems(submission, template);
  const outcome = outcomeOf(template, submission.outcomeCode);
  if (!outcome || problems.length > 0) {
    const causes = problems
      .slice(0, 10)
      .map(({ step, field, code }) => `${step}.${field}: ${code}`);
    throw new Refusal('visit_incomplete', causes.join('; '));
  }
  return {
    // Node is many times slower to add a field after a spread than before it.
    state: 'Submitted',
    agentId: actor.id,
    campaignId: task.campaignId,
    addressId: task.addressId,
    customerId: task.customerId,
    templateVersion: template.version,
    receivedAt: now,
    clockOffsetMs: isClockWrong(clockOffsetMs) ? clockOffsetMs : undefined,
    outcomeKind: outcome.kind,
    outcomeLabel: outcome.label,
    withdrawals: inheritedWithdrawals(submission, context),
    late: lateReason(task, submission, actor.id),
    review: 'Pending',
    ...submission,
    submittedAt: submission.submittedAt ?? deviceAt,
    answers: shownAnswers(template, answers),
    outcomeCode: outcome.code,
    // The snapshot says which wording was shown, so it also gives the version.
    consents: consents.map(consent => ({
      visitId,
      ...consent,
      textVersion:
        template.consentTexts.find(({ id }) => id === consent.consentTextId)
          ?.version ?? consent.textVersion,
    })),
    signature: signature && { visitId, ...signature },
    media: mediaOf(submission, context),
  };
}

/**
 * A resubmitted visit names its earlier follow-up again, which updates it while it is open.
 * One that was marked done in the meantime opens again if the agent has planned it anew.
 */
function planFollowUp(visit: Visit, { records }: Context): Change[] {
  const {
    id: visitId,
    followUp,
    taskId,
    campaignId,
    addressId,
    customerId,
    agentId,
  } = visit;
  if (!followUp) {
    return [];
  }
  const earlier = records.get('followUps', followUp.id);
  if (
    earlier &&
    (earlier.taskId !== taskId || earlier.assigneeId !== agentId)
  ) {
    throw new Refusal('id_taken');
  }
  if (
    earlier?.status === 'Converted' ||
    (earlier?.status === 'Done' && !isReplanned(earlier, followUp))
  ) {
    return [];
  }
  return [
    put('followUps', {
      visitId,
      ...followUp,
      taskId,
      campaignId,
      addressId,
      customerId,
      assigneeId: agentId,
      status: 'Open',
    }),
  ];
}

function submitted(task: Task, visitId: string, context: Context): Task {
  const start: TaskDeed[] =
    task.status === 'InProgress' ? [] : [{ kind: 'Started' }];
  return advance(
    task,
    { status: 'Submitted', visitId, returnComment: undefined },
    [...start, { kind: 'Submitted', visitId }],
    context,
  );
}

export const submitVisit = defineRule({
  roles: ['agent'],
  payload: submissionSchema,
  apply(submission, context) {
    const { records } = context;
    const unmadeTask = unmadeConversion(submission, context);
    const task = unmadeTask ?? needHeldTask(submission.taskId, context);
    if (records.get('visits', submission.id)) {
      throw new Refusal('id_taken');
    }
    const template = need(records, 'templates', submission.templateId);
    if (template.campaignId !== task.campaignId) {
      throw new Refusal(
        'invalid_input',
        "templateId: not a form of the task's campaign",
      );
    }
    const visit = toVisit(submission, task, template, context);
    const movedTask = visit.late
      ? unmadeTask
      : submitted(task, visit.id, context);
    return [
      ...(movedTask ? [put('tasks', movedTask)] : []),
      put('visits', visit),
      ...planFollowUp(visit, context),
    ];
  },
});
