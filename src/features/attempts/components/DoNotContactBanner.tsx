import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Address } from '../../../../domain/address';
import { Banner, Button } from '../../../shared/components';
import { useAccount } from '../../../shared/hooks';
import { AllowContactDialog } from './AllowContactDialog';

interface DoNotContactBannerProps {
  address: Pick<Address, 'id' | 'doNotContact'>;
}

/** Shows on a marked address only. A planner lifts the mark here. */
export function DoNotContactBanner({ address }: DoNotContactBannerProps) {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const [isLifting, setIsLifting] = useState(false);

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
        <AllowContactDialog
          addressId={address.id}
          onClose={() => setIsLifting(false)}
        />
      )}
    </Banner>
  );
}
