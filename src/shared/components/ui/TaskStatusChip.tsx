import type { TaskStatus } from '../../../../domain/task';
import { useTranslation } from '../../../i18n/language';
import type { Tone } from '../../../theme';
import { Chip } from './Chip';

const TONES: Record<TaskStatus, Tone> = {
  Assigned: 'neutral',
  InProgress: 'warning',
  Submitted: 'info',
  Returned: 'danger',
  Accepted: 'success',
  Cancelled: 'ended',
};

interface TaskStatusChipProps {
  status: TaskStatus;
}

export function TaskStatusChip({ status }: TaskStatusChipProps) {
  const { t } = useTranslation();
  return <Chip label={t(`terms.taskStatus.${status}`)} tone={TONES[status]} />;
}
