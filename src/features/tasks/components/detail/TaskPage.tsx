import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import { doorLine, townLine } from '../../../../../domain/address';
import { isEnded, isOpen } from '../../../../../domain/task';
import { useTranslation } from '../../../../i18n/language';
import type { TaskDetail } from '../../../../services/database/queries/taskDetail.queries';
import {
  Banner,
  Columns,
  Deferred,
  IconButton,
  ScrollScreen,
} from '../../../../shared/components';
import { AttemptSheet } from '../../../attempts';
import { useTaskDetail } from '../../hooks/useTaskDetail';
import { AddressSection } from './AddressSection';
import { AgentActions } from './AgentActions';
import { CampaignSection } from './CampaignSection';
import { CustomerSection } from './CustomerSection';
import { HistorySection } from './HistorySection';
import { PlannerActions } from './PlannerActions';
import { ReassignDialog } from './ReassignDialog';
import { TaskState } from './TaskState';
import { VisitsSection } from './VisitsSection';

interface TaskPageProps {
  detail: TaskDetail;
}

function TaskPageView({ detail }: TaskPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const controls = useTaskDetail(detail);
  const { task, address, campaign, customer, attempts, visits, names } = detail;
  const { isPlanner, decision, hasDraft, overlay, setOverlay } = controls;

  const nameOf = (userId: string) => names.get(userId) ?? t('tasks.colleague');
  const closeOverlay = () => setOverlay(undefined);
  const canEdit = isPlanner && !isEnded(task.status);
  const hasActions = isPlanner
    ? canEdit
    : hasDraft || (isOpen(task.status) && !decision);
  const Actions = isPlanner ? PlannerActions : AgentActions;

  return (
    <ScrollScreen
      title={doorLine(address)}
      subtitle={townLine(address)}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('tasks.edit')}
            onPress={() =>
              navigation.navigate('TaskEditor', { taskId: task.id })
            }
          />
        )
      }
      footer={
        hasActions && (
          <>
            <Banner tone="danger" message={controls.error} />
            <Actions controls={controls} />
          </>
        )
      }
    >
      <TaskState
        controls={controls}
        address={address}
        agentName={nameOf(task.assigneeId)}
      />
      <Columns narrowest={340}>
        <>
          <AddressSection address={address} canEdit={isPlanner} />
          <CustomerSection
            customer={customer}
            canCall={!address.doNotContact}
            canOpen={isPlanner}
          />
          <CampaignSection campaign={campaign} />
        </>
        <Deferred>
          <VisitsSection visits={visits} nameOf={nameOf} />
          <HistorySection task={task} attempts={attempts} nameOf={nameOf} />
        </Deferred>
      </Columns>
      {overlay === 'attempt' && (
        <AttemptSheet
          door={{ taskIds: [task.id], place: doorLine(address) }}
          onClose={closeOverlay}
          onRecorded={controls.leaveAfterAttempt}
        />
      )}
      {overlay === 'reassign' && (
        <ReassignDialog task={task} onClose={closeOverlay} />
      )}
    </ScrollScreen>
  );
}

/** Most changes to the tables are at other doors, and draw nothing again. */
export const TaskPage = memo(TaskPageView, dequal);
