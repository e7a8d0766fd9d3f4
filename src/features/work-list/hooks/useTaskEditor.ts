import { useState } from 'react';
import {
  taskSchema,
  type Task,
  type TaskFields,
} from '../../../../domain/task';
import { useTranslation } from '../../../i18n/language';
import { findAddressDetails } from '../../../services/database/queries/address.queries';
import {
  listAgents,
  listCampaignChoices,
} from '../../../services/database/queries/choice.queries';
import {
  useAccount,
  useAction,
  useDevice,
  useFieldErrors,
  useGoBack,
  useLeaveGuard,
  useLiveQuery,
  useParams,
  useToast,
  useToday,
} from '../../../shared/hooks';
import { changedFields } from '../../../shared/utils/edit.utils';
import { onlyOne } from '../../../shared/utils/list.utils';

/** `null` is the choice of no customer; `undefined` is no choice yet. */
type TaskForm = Partial<Omit<TaskFields, 'customerId'>> & {
  id: string;
  customerId?: string | null;
};

export function useTaskEditor(task: Task | undefined) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { random } = useDevice();
  const { campaignId, addressId } = useParams<'TaskEditor'>();
  const today = useToday();
  const goBack = useGoBack();
  const toast = useToast();
  const findErrors = useFieldErrors();

  const [initial] = useState<TaskForm>(() =>
    task
      ? { ...taskSchema.parse(task), customerId: task.customerId ?? null }
      : {
          id: random.uuid(),
          campaignId,
          addressId,
          dueDate: today,
          priority: 'Normal',
        },
  );
  const [typed, setTyped] = useState(initial);
  const [refusals, setRefusals] = useState(0);

  const campaigns = useLiveQuery(listCampaignChoices).data?.filter(
    ({ id, status }) => status !== 'Closed' || id === task?.campaignId,
  );
  const agents = useLiveQuery(listAgents).data?.filter(
    ({ id, active }) => active || id === task?.assigneeId,
  );
  const found = useLiveQuery(findAddressDetails, typed.addressId).data;
  const place = found?.address.id === typed.addressId ? found : undefined;

  const form: TaskForm = {
    ...typed,
    campaignId: typed.campaignId ?? onlyOne(campaigns)?.id,
    assigneeId: typed.assigneeId ?? onlyOne(agents)?.id,
    customerId:
      typed.customerId === undefined
        ? onlyOne(place?.customers)?.id
        : typed.customerId,
  };
  const errors = findErrors(taskSchema, form);
  const isChanged = Object.keys(changedFields(initial, typed)).length > 0;
  const release = useLeaveGuard(isChanged);

  const save = useAction(async () => {
    if (Object.keys(errors).length > 0) {
      setRefusals(refusals + 1);
      return;
    }
    const payload = { ...changedFields(task && initial, form), id: form.id };
    await outbox.commit([{ entity: 'task', action: 'save', payload }]);
    release();
    toast({ message: t('workList.editor.saved') });
    goBack();
  });

  return {
    form,
    errors: refusals > 0 ? errors : {},
    refusals,
    isChanged,
    campaigns,
    agents,
    place,
    save,
    change: (fields: Partial<TaskForm>) =>
      setTyped(current => ({ ...current, ...fields })),
  };
}
