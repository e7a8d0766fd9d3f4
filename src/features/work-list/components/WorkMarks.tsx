import { isOverdue } from '../../../../domain/task';
import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { WorkRow } from '../../../services/database/queries/workList.queries';
import { Chip, Row, TaskStatusChip } from '../../../shared/components';

interface WorkMarksProps {
  row: WorkRow;
  today: CalendarDate;
}

export function WorkMarks({ row, today }: WorkMarksProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <TaskStatusChip status={row.status} />
      {isOverdue(row, today) && (
        <Chip
          tone="danger"
          icon="clock-alert-outline"
          label={t('workList.states.Overdue')}
        />
      )}
      {row.priority === 'High' && (
        <Chip tone="warning" icon="arrow-up" label={t('terms.priority.High')} />
      )}
      {row.isWaiting === 1 && row.doNotContact !== 1 && (
        <Chip tone="info" label={t('workList.states.Waiting')} />
      )}
      {row.isWaiting === 1 && row.doNotContact === 1 && (
        <Chip
          tone="ended"
          icon="cancel"
          label={t('terms.attemptResult.DoNotContact')}
        />
      )}
    </Row>
  );
}
