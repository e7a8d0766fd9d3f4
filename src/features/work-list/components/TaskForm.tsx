import type { Task } from '../../../../domain/task';
import { useTranslation } from '../../../i18n/language';
import {
  ActionBar,
  Banner,
  Button,
  Columns,
  DateField,
  ScrollScreen,
  Section,
  SelectField,
} from '../../../shared/components';
import { AddressPicker } from '../../addresses';
import { useTaskEditor } from '../hooks/useTaskEditor';
import { PriorityField } from './PriorityField';

const NO_CUSTOMER = 'none';

interface TaskFormProps {
  task?: Task;
}

export function TaskForm({ task }: TaskFormProps) {
  const { t } = useTranslation();
  const {
    form,
    errors,
    refusals,
    isChanged,
    campaigns,
    agents,
    place,
    save,
    change,
  } = useTaskEditor(task);

  return (
    <ScrollScreen
      title={t(task ? 'workList.editor.edit' : 'workList.newTask')}
      refusals={refusals}
      hasUnsavedChanges={isChanged}
      footer={
        <>
          <Banner tone="danger" message={save.error} />
          <ActionBar>
            <Button
              isMain
              label={t('workList.editor.save')}
              isBusy={save.isBusy}
              onPress={save.run}
            />
          </ActionBar>
        </>
      }
    >
      <Section title={t('workList.editor.where')}>
        {task && <Banner tone="info" message={t('workList.editor.fixed')} />}
        <SelectField
          isRequired
          label={t('workList.campaign')}
          hint={
            campaigns?.length === 0
              ? t('workList.editor.noCampaigns')
              : undefined
          }
          options={
            campaigns?.map(({ id, name }) => ({ value: id, label: name })) ?? []
          }
          value={form.campaignId}
          error={errors.campaignId}
          isDisabled={Boolean(task)}
          onChange={campaignId => change({ campaignId })}
        />
        <AddressPicker
          address={place?.address}
          error={errors.addressId}
          onChange={
            task
              ? undefined
              : addressId => change({ addressId, customerId: undefined })
          }
        />
        {place && place.customers.length > 0 && (
          <SelectField
            label={t('workList.customer')}
            hint={task?.visitId && t('errors.customer_fixed')}
            options={[
              { value: NO_CUSTOMER, label: t('workList.editor.noCustomer') },
              ...place.customers.map(({ id, name }) => ({
                value: id,
                label: name,
              })),
            ]}
            value={form.customerId ?? NO_CUSTOMER}
            isDisabled={Boolean(task?.visitId)}
            onChange={id =>
              change({ customerId: id === NO_CUSTOMER ? null : id })
            }
          />
        )}
      </Section>
      <Section title={t('workList.editor.who')}>
        <Columns>
          <SelectField
            isRequired
            label={t('workList.agent')}
            hint={agents?.length === 0 ? t('workList.noAgents') : undefined}
            options={
              agents?.map(({ id, displayName }) => ({
                value: id,
                label: displayName,
              })) ?? []
            }
            value={form.assigneeId}
            error={errors.assigneeId}
            onChange={assigneeId => change({ assigneeId })}
          />
          <DateField
            isRequired
            label={t('workList.dueDate')}
            value={form.dueDate}
            error={errors.dueDate}
            onChange={dueDate => change({ dueDate })}
          />
        </Columns>
        <PriorityField
          value={form.priority}
          onChange={priority => change({ priority })}
        />
      </Section>
    </ScrollScreen>
  );
}
