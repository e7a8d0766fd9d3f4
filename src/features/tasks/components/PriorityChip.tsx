import type { Priority } from '../../../../domain/task';
import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';

const LOOKS = {
  High: { tone: 'warning', icon: 'chevron-double-up' },
  Low: { tone: 'neutral', icon: 'chevron-down' },
} as const;

interface PriorityChipProps {
  priority: Priority;
}

/** Normal priority goes without saying. */
export function PriorityChip({ priority }: PriorityChipProps) {
  const { t } = useTranslation();
  return (
    priority !== 'Normal' && (
      <Chip {...LOOKS[priority]} label={t(`tasks.priority.${priority}`)} />
    )
  );
}
