import { useState } from 'react';
import {
  canKnock,
  isWaitingForOffice,
  officeDecisionOn,
} from '../../../../domain/doorState';
import { useTranslation } from '../../../i18n/language';
import type { TaskDetail } from '../../../services/database/queries/taskDetail.queries';
import {
  useAccount,
  useAction,
  useConfirm,
  useGoBack,
  useToast,
} from '../../../shared/hooks';
import { useDeleteDraft, useStartVisit } from '../../visits';

export function useTaskDetail({
  task,
  address,
  campaign,
  isRemoved,
  hasDraft,
}: TaskDetail) {
  const { t } = useTranslation();
  const { user, outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const goBack = useGoBack();
  const startVisit = useStartVisit();
  const askToDeleteDraft = useDeleteDraft();
  const [overlay, setOverlay] = useState<'attempt' | 'reassign'>();
  const action = useAction((work: () => Promise<void>) => work());

  const isPlanner = user.role === 'planner';
  const decision = isPlanner
    ? undefined
    : officeDecisionOn({ ...task, isRemoved }, user.id);
  const tries = { ...task, maxAttempts: campaign.maxAttempts };
  const payload = { id: task.id };

  async function deleteDraft() {
    // Without its draft, a task that the office took away leaves the list.
    if ((await askToDeleteDraft(task.id)) && decision) {
      goBack();
    }
  }

  async function cancel() {
    const isConfirmed = await confirm({
      title: t('tasks.cancel.title'),
      message: t(
        task.status === 'Submitted'
          ? 'tasks.cancel.submitted'
          : 'tasks.cancel.message',
      ),
      confirmLabel: t('tasks.cancel.action'),
      cancelLabel: t('tasks.cancel.keep'),
      kind: 'danger',
    });
    if (isConfirmed) {
      await outbox.commit([{ entity: 'task', action: 'cancel', payload }]);
      toast({ message: t('tasks.cancel.done') });
    }
  }

  async function sendAgain() {
    await outbox.commit([{ entity: 'task', action: 'sendAgain', payload }]);
    toast({ message: t('tasks.waiting.sent') });
  }

  return {
    task,
    hasDraft,
    isPlanner,
    decision,
    tries,
    isWaiting: isWaitingForOffice(tries) && !decision && !address.doNotContact,
    canKnock: canKnock({
      ...task,
      decision,
      doNotContact: address.doNotContact,
    }),
    overlay,
    setOverlay,
    error: action.error,
    start: () => startVisit(task.id),
    deleteDraft: () => action.run(deleteDraft),
    cancel: () => action.run(cancel),
    sendAgain: () => action.run(sendAgain),
    leaveAfterAttempt() {
      setOverlay(undefined);
      goBack();
    },
  };
}

export type TaskControls = ReturnType<typeof useTaskDetail>;
