import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  bulkIntent,
  takesChange,
  type BulkChange,
} from '../../../../domain/bulkChange';
import { PRIORITIES } from '../../../../domain/task';
import { listAgents } from '../../../services/database/queries/choice.queries';
import { listAllWork } from '../../../services/database/queries/workList.queries';
import {
  Banner,
  Button,
  DateField,
  Dialog,
  ProgressBar,
  RadioField,
  Text,
} from '../../../shared/components';
import {
  isPicked,
  useAccount,
  useAction,
  useLiveQuery,
  useToast,
} from '../../../shared/hooks';
import type { BulkKind, BulkRequest } from '../hooks/useWorkList';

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
  filter,
  picked,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const toast = useToast();
  const [change, setChange] = useState(BLANK_CHANGES[kind]);
  const [refusals, setRefusals] = useState(0);
  const [progress, setProgress] = useState(0);
  const agents =
    useLiveQuery(listAgents).data?.filter(
      ({ id, active }) => active && id !== filter.agentId,
    ) ?? [];
  const matches = useLiveQuery(listAllWork, filter).data;
  const chosen = useMemo(
    () => matches?.filter(({ id }) => isPicked(picked, id)) ?? [],
    [matches, picked],
  );
  const tasks = useMemo(
    () => chosen.filter(task => takesChange(task, change)),
    [chosen, change],
  );

  const values = typeof change === 'string' ? {} : change;
  const isIncomplete = Object.values(values).some(value => !value);
  const error =
    refusals > 0 && isIncomplete ? t('common.invalid.required') : undefined;
  const count = tasks.length;

  const apply = useAction(async () => {
    if (isIncomplete) {
      setRefusals(refusals + 1);
      return;
    }
    await outbox.commit(
      tasks.map(task => bulkIntent(task, change)),
      { onProgress: setProgress },
    );
    toast({ message: t('workList.bulk.changed', { count }) });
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
      <RadioField
        isInline
        label={t('workList.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`terms.priority.${value}`),
        }))}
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
      actions={
        <>
          {!apply.isBusy && (
            <Button kind="outline" label={t('common.back')} onPress={onClose} />
          )}
          <Button
            kind={kind === 'cancel' ? 'danger' : 'primary'}
            label={
              matches
                ? t(`workList.bulk.confirm.${kind}`, { count })
                : t('common.loading')
            }
            isBusy={apply.isBusy}
            isDisabled={count === 0}
            onPress={apply.run}
          />
        </>
      }
    >
      {apply.isBusy ? (
        <ProgressBar label={t('workList.bulk.saving')} fraction={progress} />
      ) : (
        <>
          {fields[kind]}
          {count < chosen.length && (
            <Banner
              tone="info"
              message={t('workList.bulk.leftOut', {
                count: chosen.length - count,
              })}
            />
          )}
          <Banner tone="danger" message={apply.error} />
        </>
      )}
    </Dialog>
  );
}
