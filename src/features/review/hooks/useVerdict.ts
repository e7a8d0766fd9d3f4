import { useState } from 'react';
import { doorLine } from '../../../../domain/address';
import type { Intent } from '../../../../domain/operations';
import { useTranslation } from '../../../i18n/language';
import type { VisitDetail } from '../../../services/database/queries/review.queries';
import {
  useAccount,
  useAction,
  useConfirm,
  useToast,
  type Confirmation,
} from '../../../shared/hooks';
import { FLAG_WORDS } from '../flagWords';

type Decision = Extract<Intent, { action: 'accept' | 'return' | 'dismiss' }>;

export type Verdict = ReturnType<typeof useVerdict>;

export function useVerdict(detail: VisitDetail, onDecided: () => void) {
  const { id, visit, address, flags } = detail;
  const { t } = useTranslation();
  const { outbox, user } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [returningId, setReturningId] = useState<string>();
  const isDue = user.role === 'planner' && visit.review === 'Pending';

  const questions: Record<'accept' | 'dismiss', Confirmation | false> = {
    accept: flags.includes('filesMissing') && {
      title: t('review.acceptEarly.title'),
      message: t('review.acceptEarly.message', {
        files: FLAG_WORDS.filesMissing(detail, t).title,
      }),
      confirmLabel: t('review.acceptEarly.confirm'),
      kind: 'confirm',
    },
    dismiss: {
      title: t('review.dismissal.title'),
      message: t('review.dismissal.message'),
      confirmLabel: t('review.dismiss'),
      kind: 'danger',
    },
  };

  async function record(decision: Decision) {
    await outbox.commit([decision]);
    toast({
      message: t(`review.decided.${decision.action}`, {
        door: doorLine(address),
      }),
    });
    onDecided();
  }

  const decide = useAction(async (action: keyof typeof questions) => {
    const question = questions[action];
    if (!question || (await confirm(question))) {
      await record({ entity: 'visit', action, payload: { id } });
    }
  });

  return {
    isDue,
    isLate: Boolean(visit.late),
    error: decide.error,
    accept: () => decide.run('accept'),
    /** A late visit has no task to go back to, so it is dismissed instead. */
    reject: () => (visit.late ? decide.run('dismiss') : setReturningId(id)),
    rejectLabel: t(visit.late ? 'review.dismiss' : 'review.return'),
    isReturning: returningId === id,
    stopReturning: () => setReturningId(undefined),
    returnWith: (comment: string) =>
      record({ entity: 'visit', action: 'return', payload: { id, comment } }),
  };
}
