import type { Address } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import { ActionBar, Banner, Button, Text } from '../../../shared/components';
import { selectLacksConsent, selectProblems } from '../draft.selectors';
import { useDraftSelector } from '../hooks/useDraft';
import { useSubmit } from '../hooks/useSubmit';
import type { WizardControls } from '../hooks/useWizard';
import { NoVisitButton } from './NoVisitButton';

interface WizardFooterProps {
  wizard: WizardControls;
  address: Address;
}

export function WizardFooter({ wizard, address }: WizardFooterProps) {
  const { t } = useTranslation();
  const { step, saveError } = wizard;
  const submit = useSubmit(wizard);
  const obstacle = useDraftSelector(state =>
    (step === 'consent' && selectLacksConsent(state)) ||
    (step === 'review' && selectProblems(state).length > 0)
      ? step
      : undefined,
  );

  return (
    <>
      {step === 'review' && submit.error ? (
        <Banner tone="danger" message={submit.error} />
      ) : (
        <Banner tone="danger" message={saveError}>
          <Button
            kind="outline"
            label={t('common.retry')}
            onPress={wizard.saveAgain}
          />
        </Banner>
      )}
      {obstacle && (
        <Text variant="detail" isQuiet aria-live="polite">
          {t(`visits.blocked.${obstacle}`)}
        </Text>
      )}
      <ActionBar>
        {step === 'arrival' ? (
          <NoVisitButton address={address} />
        ) : (
          <Button
            isMain
            kind="outline"
            label={t('common.back')}
            onPress={wizard.goBack}
          />
        )}
        {step === 'review' ? (
          <Button
            isMain
            kind="confirm"
            icon="check"
            label={t('visits.submit')}
            isBusy={submit.isBusy}
            isDisabled={Boolean(obstacle)}
            onPress={submit.run}
          />
        ) : (
          <Button
            isMain
            label={t(
              step === 'arrival' ? 'visits.arrival.confirm' : 'common.next',
            )}
            isDisabled={Boolean(obstacle)}
            onPress={wizard.goNext}
          />
        )}
      </ActionBar>
    </>
  );
}
