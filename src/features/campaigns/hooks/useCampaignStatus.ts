import type { Campaign } from '../../../../domain/campaign';
import type { Intent } from '../../../../domain/operations';
import { useTranslation } from '../../../i18n/language';
import {
  useAccount,
  useAction,
  useConfirm,
  useToast,
} from '../../../shared/hooks';

export type StatusStep = 'activate' | 'reopen' | 'close' | 'delete';

function intentFor(step: StatusStep, id: string): Intent {
  const status = step === 'close' ? 'Closed' : 'Active';
  return step === 'delete'
    ? { entity: 'campaign', action: 'delete', payload: { id } }
    : { entity: 'campaign', action: 'save', payload: { id, status } };
}

/** These steps take effect at once, and leave unsaved edits to the form as they are. */
export function useCampaignStatus(
  { id, name }: Campaign,
  onDeleted: () => void,
) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async (step: StatusStep) => {
    const isWanted =
      step === 'activate' ||
      step === 'reopen' ||
      (await confirm({
        title: t(`campaigns.steps.${step}.question`, { name }),
        message: t(`campaigns.steps.${step}.effect`),
        confirmLabel: t(`campaigns.steps.${step}.label`),
        kind: step === 'delete' ? 'danger' : 'primary',
      }));
    if (!isWanted) {
      return;
    }
    await outbox.commit([intentFor(step, id)]);
    toast({ message: t(`campaigns.steps.${step}.done`) });
    if (step === 'delete') {
      onDeleted();
    }
  });
}
