import { useTranslation } from '../../../i18n/language';
import {
  useAccount,
  useAction,
  useConfirm,
  useToast,
} from '../../../shared/hooks';

export function useWithdrawal() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async (visitId: string, consentTextId: string) => {
    const isSure = await confirm({
      title: t('privacy.withdrawal.question'),
      message: t('privacy.withdrawal.effect'),
      confirmLabel: t('privacy.withdrawal.record'),
      kind: 'caution',
    });
    if (isSure) {
      await outbox.commit([
        {
          entity: 'visit',
          action: 'withdrawConsent',
          payload: { id: visitId, consentTextId },
        },
      ]);
      toast({ message: t('privacy.withdrawal.done') });
    }
  });
}
