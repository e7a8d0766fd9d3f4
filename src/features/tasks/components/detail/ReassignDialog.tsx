import { useState } from 'react';
import type { Task } from '../../../../../domain/task';
import { useTranslation } from '../../../../i18n/language';
import { listAgents } from '../../../../services/database/queries/choice.queries';
import {
  Banner,
  Button,
  Dialog,
  SelectField,
} from '../../../../shared/components';
import {
  useAccount,
  useAction,
  useLiveQuery,
  useToast,
} from '../../../../shared/hooks';

interface ReassignDialogProps {
  task: Task;
  onClose(): void;
}

export function ReassignDialog({ task, onClose }: ReassignDialogProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const toast = useToast();
  const others = useLiveQuery(listAgents).data?.filter(
    ({ id, active }) => active && id !== task.assigneeId,
  );
  const [agentId, setAgentId] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const agent = others?.find(({ id }) => id === agentId);

  const reassign = useAction(async () => {
    if (!agent) {
      setRefusals(refusals + 1);
      return;
    }
    const payload = { id: task.id, assigneeId: agent.id };
    await outbox.commit([{ entity: 'task', action: 'save', payload }]);
    toast({ message: t('tasks.reassign.done', { name: agent.displayName }) });
    onClose();
  });

  return (
    <Dialog
      title={t('tasks.reassign.title')}
      refusals={refusals}
      onClose={onClose}
      action={
        <Button
          label={t('tasks.reassign.action')}
          isBusy={reassign.isBusy}
          onPress={reassign.run}
        />
      }
    >
      <SelectField
        isRequired
        label={t('tasks.reassign.agent')}
        hint={others?.length === 0 ? t('tasks.reassign.nobody') : undefined}
        options={(others ?? []).map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        value={agentId}
        error={refusals > 0 && !agent ? t('tasks.reassign.choose') : undefined}
        onChange={setAgentId}
      />
      {task.status !== 'Assigned' && (
        <Banner tone="warning" message={t('tasks.reassign.begun')} />
      )}
      <Banner tone="danger" message={reassign.error} />
    </Dialog>
  );
}
