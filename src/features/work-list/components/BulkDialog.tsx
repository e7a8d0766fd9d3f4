import { useState, type ReactNode } from 'react';
import { useTranslation } from '../../../i18n/language';
import {
  countSelected,
  planBulkChange,
  type BulkChange,
} from '../../../services/database/queries/bulkChange.queries';
import { listAgents } from '../../../services/database/queries/choice.queries';
import {
  Banner,
  Button,
  DateField,
  Dialog,
  RadioField,
  SaveProgress,
  Text,
} from '../../../shared/components';
import {
  useAccount,
  useAction,
  useLiveQuery,
  useToast,
} from '../../../shared/hooks';
import type { BulkKind, BulkRequest } from '../hooks/useWorkList';
import { PriorityField } from './PriorityField';

const BLANK_CHANGES: Record<BulkKind, BulkChange> = {
  reassign: { assigneeId: undefined },
  reschedule: { dueDate: undefined },
  prioritise: { priority: undefined },
  sendAgain: 'sendAgain',
  cancel: 'cancel',
};

interface BulkDialogProps extends BulkRequest {
  onDone(): void;
  onClose(): void;
}

export function BulkDialog({
  kind,
  onDone,
  onClose,
  ...selection
}: BulkDialogProps) {
  const { t } = useTranslation();
  const { database, outbox } = useAccount();
  const toast = useToast();
  const [change, setChange] = useState(BLANK_CHANGES[kind]);
  const [refusals, setRefusals] = useState(0);
  const [progress, setProgress] = useState(0);
  const agents =
    useLiveQuery(listAgents).data?.filter(
      ({ id, active }) => active && id !== selection.filter.agentId,
    ) ?? [];
  const selected = useLiveQuery(countSelected, selection).data;
  const count = useLiveQuery(countSelected, selection, change).data;
  const leftOut = selected && count !== undefined ? selected - count : 0;

  const values = typeof change === 'string' ? {} : change;
  const isIncomplete = Object.values(values).some(value => !value);
  const error =
    refusals > 0 && isIncomplete ? t('common.invalid.required') : undefined;

  const apply = useAction(async () => {
    if (isIncomplete) {
      setRefusals(refusals + 1);
      return;
    }
    const intents = await planBulkChange(database, selection, change);
    await outbox.commit(intents, { onProgress: setProgress });
    toast({ message: t('workList.bulk.changed', { count: intents.length }) });
    onDone();
    onClose();
  });

  const fields: Record<BulkKind, ReactNode> = {
    reassign: (
      <RadioField
        label={t('workList.bulk.newAgent')}
        options={agents.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
        value={values.assigneeId}
        error={error}
        onChange={assigneeId => setChange({ assigneeId })}
      />
    ),
    reschedule: (
      <DateField
        label={t('workList.dueDate')}
        value={values.dueDate}
        error={error}
        onChange={dueDate => setChange({ dueDate })}
      />
    ),
    prioritise: (
      <PriorityField
        value={values.priority}
        error={error}
        onChange={priority => setChange({ priority })}
      />
    ),
    sendAgain: <Text>{t('workList.bulk.sendAgainHint')}</Text>,
    cancel: <Text>{t('workList.bulk.cancelWarning')}</Text>,
  };

  return (
    <Dialog
      title={t(`workList.bulk.${kind}`)}
      refusals={refusals}
      onClose={onClose}
      closeLabel={apply.isBusy ? null : t('common.back')}
      action={
        <Button
          kind={kind === 'cancel' ? 'danger' : 'primary'}
          label={
            count === undefined
              ? t('common.loading')
              : t(`workList.bulk.confirm.${kind}`, { count })
          }
          isBusy={apply.isBusy}
          isDisabled={!count}
          onPress={apply.run}
        />
      }
    >
      {apply.isBusy ? (
        <SaveProgress label={t('workList.bulk.saving')} fraction={progress} />
      ) : (
        <>
          {fields[kind]}
          {leftOut > 0 && (
            <Banner
              tone="info"
              message={t('workList.bulk.leftOut', {
                count: leftOut,
              })}
            />
          )}
          <Banner tone="danger" message={apply.error} />
        </>
      )}
    </Dialog>
  );
}
