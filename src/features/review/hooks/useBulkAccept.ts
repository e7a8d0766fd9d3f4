import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import {
  keepUnflagged,
  listVisitIds,
} from '../../../services/database/queries/review.queries';
import {
  isPicked,
  useAccount,
  useAction,
  useConfirm,
  useToast,
} from '../../../shared/hooks';
import type { Review } from './useReview';

interface BulkProgress {
  stage: 'checking' | 'accepting';
  fraction: number;
}

/** Accepts the chosen visits, except those that deserve a look. */
export function useBulkAccept({ filter, selection, setParams }: Review) {
  const { t } = useTranslation();
  const { database, outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [progress, setProgress] = useState<BulkProgress>();
  const report = (stage: BulkProgress['stage']) => (fraction: number) =>
    setProgress({ stage, fraction });

  const accept = useAction(async () => {
    report('checking')(0);
    const ids = await listVisitIds(database, filter);
    const chosen = ids.filter(id => isPicked(selection.picked, id));
    const plain = await keepUnflagged(database, chosen, report('checking'));
    setProgress(undefined);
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
      report('accepting')(0);
      await outbox.commit(
        plain.map(id => ({
          entity: 'visit',
          action: 'accept',
          payload: { id },
        })),
        { onProgress: report('accepting') },
      );
      toast({ message: t('review.bulk.done', { count }) });
      selection.clear();
      setParams({ visitId: undefined });
    }
  });

  return { ...accept, progress };
}
