import { useState } from 'react';
import type { Address } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import { Banner, Button, ReasonDialog } from '../../../shared/components';
import { useAccount, useToast } from '../../../shared/hooks';

interface DoNotContactBannerProps {
  address: Pick<Address, 'id' | 'doNotContact'>;
}

/** Shows on a marked address only. A planner lifts the mark here. */
export function DoNotContactBanner({ address }: DoNotContactBannerProps) {
  const { t } = useTranslation();
  const {
    user: { role },
    outbox,
  } = useAccount();
  const toast = useToast();
  const [isLifting, setIsLifting] = useState(false);

  async function allowContact(reason: string) {
    const payload = { id: address.id, reason };
    await outbox.commit([
      { entity: 'address', action: 'allowContact', payload },
    ]);
    toast({ message: t('attempts.allow.done') });
  }

  if (!address.doNotContact) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={t('terms.attemptResult.DoNotContact')}
      message={t(`attempts.noContact.${role}`)}
    >
      {role === 'planner' && (
        <Button
          kind="outline"
          label={t('attempts.allow.action')}
          onPress={() => setIsLifting(true)}
        />
      )}
      {isLifting && (
        <ReasonDialog
          title={t('attempts.allow.title')}
          label={t('attempts.allow.reason')}
          hint={t('attempts.allow.hint')}
          confirmLabel={t('attempts.allow.action')}
          onConfirm={allowContact}
          onClose={() => setIsLifting(false)}
        />
      )}
    </Banner>
  );
}
