import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { screenVisits } from '../../../services/database/queries/review.queries';
import {
  isPicked,
  useAccount,
  useAction,
  useConfirm,
  useToast,
} from '../../../shared/hooks';
import type { Review } from './useReview';

/** Accepts the chosen visits, except those that deserve a look. */
export function useBulkAccept({ filter, selection }: Review) {
  const { t } = useTranslation();
  const { database, outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [progress, setProgress] = useState(0);

  const accept = useAction(async () => {
    setProgress(0);
    const { ids, unflagged } = await screenVisits(database, filter);
    const chosen = ids.filter(id => isPicked(selection.picked, id));
    const plain = chosen.filter(id => unflagged.has(id));
    const count = plain.length;
    if (count === 0) {
      toast({ message: t('review.bulk.allMarked') });
      return;
    }
    const marked = chosen.length - count;
    const isWanted = await confirm({
      title: t('review.bulk.title', { count }),
      message: marked
        ? t('review.bulk.leftOut', { count: marked })
        : t('review.bulk.final'),
      confirmLabel: t('review.bulk.confirm', { count }),
      kind: 'confirm',
    });
    if (isWanted) {
      await outbox.commit(
        plain.map(id => ({
          entity: 'visit',
          action: 'accept',
          payload: { id },
        })),
        { onProgress: setProgress },
      );
      toast({ message: t('review.bulk.done', { count }) });
      selection.clear();
    }
  });

  return { ...accept, progress };
}
