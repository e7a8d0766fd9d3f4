import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import { changeAccess } from '../../../services/api/team.api';
import { listAllWork } from '../../../services/database/queries/workList.queries';
import {
  Banner,
  Button,
  Dialog,
  Fact,
  SelectField,
  Text,
} from '../../../shared/components';
import {
  useAccount,
  useAction,
  useToast,
  useToday,
} from '../../../shared/hooks';
import type { Teammate } from '../hooks/useTeam';

interface DeactivateDialogProps {
  person: Teammate;
  /** The agents who could take over the open tasks. */
  successors: Teammate[];
  onClose(): void;
}

export function DeactivateDialog({
  person,
  successors,
  onClose,
}: DeactivateDialogProps) {
  const { t } = useTranslation();
  const { api, database, outbox, sync } = useAccount();
  const toast = useToast();
  const today = useToday();
  const [assigneeId, setAssigneeId] = useState(person.id);
  const name = person.displayName;

  async function handOver() {
    const tasks = await listAllWork(database, {
      today,
      search: '',
      state: 'Open',
      agentId: person.id,
    });
    await outbox.commit(
      tasks.map(({ id }) => ({
        entity: 'task',
        action: 'save',
        payload: { id, assigneeId },
      })),
    );
  }

  const deactivate = useAction(async () => {
    await changeAccess(api, person.id, 'deactivate');
    // Also brings in the agent's last visits, whose tasks must not be handed over.
    await sync.run();
    if (assigneeId !== person.id) {
      await handOver();
    }
    toast({ message: t('agents.deactivate.done', { name }) });
    onClose();
  });

  return (
    <Dialog
      title={t('agents.deactivate.title', { name })}
      onClose={onClose}
      action={
        <Button
          kind="danger"
          label={t('agents.deactivate.confirm')}
          isBusy={deactivate.isBusy}
          onPress={deactivate.run}
        />
      }
    >
      <Text>{t('agents.deactivate.message')}</Text>
      <Fact label={t('agents.lastSync')}>{person.lastSync}</Fact>
      {person.open > 0 && successors.length > 0 && (
        <SelectField
          label={t('agents.deactivate.handOver', { count: person.open })}
          options={[
            { value: person.id, label: t('agents.deactivate.nobody') },
            ...successors.map(({ id, displayName }) => ({
              value: id,
              label: displayName,
            })),
          ]}
          value={assigneeId}
          onChange={setAssigneeId}
        />
      )}
      <Banner tone="danger" message={deactivate.error} />
    </Dialog>
  );
}
