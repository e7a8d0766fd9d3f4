import { useTranslation } from 'react-i18next';
import { isOpen, isOverdue } from '../../../../domain/task';
import type { CalendarDate } from '../../../../domain/time';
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
      {row.isWaiting === 1 && (
        <Chip tone="info" label={t('workList.states.Waiting')} />
      )}
      {row.doNotContact === 1 && isOpen(row.status) && (
        <Chip
          tone="ended"
          icon="cancel"
          label={t('terms.attemptResult.DoNotContact')}
        />
      )}
    </Row>
  );
}
