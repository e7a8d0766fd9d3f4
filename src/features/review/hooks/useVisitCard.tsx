import { useCallback } from 'react';
import { doorLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import type { VisitRow } from '../../../services/database/queries/review.queries';
import {
  CAMPAIGN_ICONS,
  Chip,
  Toggle,
  type ListCardContent,
} from '../../../shared/components';
import { isPicked } from '../../../shared/hooks';
import { ReviewStateChip } from '../components/ReviewStateChip';
import { FLAG_WORDS } from '../flagWords';
import type { Review } from './useReview';

/** How a visit looks in the list. In the queue it can be ticked; elsewhere it shows its verdict. */
export function useVisitCard({
  filter,
  selection: { picked, toggle },
}: Review) {
  const { t, format } = useTranslation();
  const isQueue = filter.list === 'Pending';

  return useCallback(
    (row: VisitRow): ListCardContent => {
      const { visit, address, agent, campaign, flags } = row;
      const outcome = [visit.outcomeLabel, visit.serviceTier];
      const origin = [agent?.displayName, format.moment(visit.submittedAt)];
      const marks = [
        !isQueue && <ReviewStateChip key="state" state={visit.review} />,
        visit.afterReturnOf && (
          <Chip
            key="again"
            tone="info"
            icon="replay"
            label={t('review.resubmitted')}
          />
        ),
        ...flags.map(flag => (
          <Chip
            key={flag}
            tone="warning"
            icon="alert-outline"
            label={FLAG_WORDS[flag](row, t).title}
          />
        )),
      ].filter(Boolean);
      return {
        icon: CAMPAIGN_ICONS[campaign?.type ?? 'Survey'],
        title: doorLine(address),
        detail: [outcome, origin]
          .map(parts => parts.filter(Boolean).join(' · '))
          .join('\n'),
        marks: marks.length > 0 && marks,
        leading: isQueue && (
          <Toggle
            isBare
            label={t('common.selectRow', { name: doorLine(address) })}
            isChecked={isPicked(picked, row.id)}
            onChange={() => toggle(row.id)}
          />
        ),
      };
    },
    [t, format, isQueue, picked, toggle],
  );
}
