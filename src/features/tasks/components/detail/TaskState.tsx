import type { Address } from '../../../../../domain/address';
import { isOpen } from '../../../../../domain/task';
import { useTranslation } from '../../../../i18n/language';
import {
  Banner,
  Button,
  Chip,
  DueChip,
  IconButton,
  Row,
  TaskStatusChip,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import { DoNotContactBanner, TriesChips } from '../../../attempts';
import { ErasedBanner, OfficeDecisionBanner } from '../../../visits';
import type { TaskControls } from '../../hooks/useTaskDetail';
import { PriorityChip } from '../PriorityChip';

interface TaskStateProps {
  controls: TaskControls;
  address: Address;
  agentName: string;
}

/** Where the task stands, and whatever must be read before acting on it. */
export function TaskState({ controls, address, agentName }: TaskStateProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { task, tries, decision, isPlanner, isWaiting } = controls;
  const isUnfinished = isOpen(task.status) && !decision;
  return (
    <>
      <Row>
        <TaskStatusChip status={task.status} />
        <DueChip dueDate={task.dueDate} today={today} isOpen={isUnfinished} />
        <PriorityChip priority={task.priority} />
        {isPlanner && <Chip icon="account-outline" label={agentName} />}
        {isUnfinished && task.attemptCount ? (
          <TriesChips tries={tries} today={today} />
        ) : null}
      </Row>
      {decision && <OfficeDecisionBanner reason={decision} />}
      <ErasedBanner erasedAt={task.erasedAt} />
      <DoNotContactBanner address={address} />
      {isUnfinished && task.returnComment ? (
        <Banner
          tone="warning"
          title={t('tasks.returned')}
          message={task.returnComment}
        />
      ) : null}
      {controls.hasDraft && controls.canKnock && (
        <Banner tone="success" message={t('tasks.draft.saved')}>
          <IconButton
            icon="trash-can-outline"
            label={t('tasks.draft.delete')}
            onPress={controls.deleteDraft}
          />
        </Banner>
      )}
      {isWaiting && (
        <Banner
          tone="info"
          title={t('tasks.fold.WaitingForOffice')}
          message={t(
            task.declined
              ? 'tasks.waiting.declined'
              : 'tasks.waiting.outOfTries',
          )}
        >
          {isPlanner && (
            <Button
              kind="outline"
              label={t('tasks.waiting.sendAgain')}
              onPress={controls.sendAgain}
            />
          )}
        </Banner>
      )}
    </>
  );
}
