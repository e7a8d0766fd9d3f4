import { StyleSheet } from 'react-native';
import { canKnock } from '../../../../../domain/doorState';
import { isOpen } from '../../../../../domain/task';
import type { CalendarDate } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import { Chip, DueChip, Row } from '../../../../shared/components';
import { Space } from '../../../../theme';
import { DoNotContactChip, TriesChips } from '../../../attempts';
import { PriorityChip } from '../PriorityChip';

interface DoorMarksProps {
  task: OwnTask;
  today: CalendarDate;
}

/** Whatever sets a door apart from the ordinary one, which is due today and has no marks. */
export function DoorMarks({ task, today }: DoorMarksProps) {
  const { t } = useTranslation();
  const { decision, doNotContact, status, priority, dueDate, attemptCount } =
    task;
  const isAhead = canKnock(task);
  const marks = [
    decision && task.hasDraft && (
      <Chip
        key="decision"
        tone="warning"
        icon="file-lock-outline"
        label={t(`tasks.decision.${decision}`)}
      />
    ),
    doNotContact && isOpen(status) && <DoNotContactChip key="contact" />,
    isAhead && priority === 'High' && (
      <PriorityChip key="priority" priority={priority} />
    ),
    dueDate !== today && (
      <DueChip
        key="due"
        dueDate={dueDate}
        today={today}
        isOpen={isOpen(status)}
      />
    ),
    isAhead && attemptCount && (
      <TriesChips key="tries" tries={task} today={today} />
    ),
  ].filter(Boolean);

  return marks.length > 0 && <Row style={styles.marks}>{marks}</Row>;
}

const styles = StyleSheet.create({
  marks: { gap: Space.xs, marginTop: Space.xs },
});
