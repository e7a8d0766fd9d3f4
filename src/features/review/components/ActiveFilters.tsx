import { useTranslation } from '../../../i18n/language';
import {
  nameFilter,
  type VisitFilter,
} from '../../../services/database/queries/review.queries';
import { Pill, Row } from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import type { ReviewParams } from '../reviewFilter';

interface ActiveFiltersProps {
  filter: VisitFilter;
  onChange(change: ReviewParams): void;
}

/** A pill for each thing that narrows the list. Pressing it lifts that one. */
export function ActiveFilters({ filter, onChange }: ActiveFiltersProps) {
  const { t, format } = useTranslation();
  const { campaignId, agentId, outcome, day } = filter;
  const names = useLiveQuery(nameFilter, { campaignId, agentId, outcome }).data;

  const labels: [keyof VisitFilter & keyof ReviewParams, string?][] = [
    ['campaignId', names?.campaign],
    ['agentId', names?.agent],
    ['outcome', names?.outcome],
    ['tier', filter.tier],
    ['day', day && format.date(day)],
  ];
  const active = labels.filter(([name]) => filter[name]);

  return active.length > 0 ? (
    <Row role="group" aria-label={t('review.liftFilter')}>
      {active.map(([name, label = '…']) => (
        <Pill
          key={name}
          icon="close"
          label={label}
          onPress={() => onChange({ [name]: undefined })}
        />
      ))}
    </Row>
  ) : null;
}
