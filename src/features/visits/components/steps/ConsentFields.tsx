import { useTranslation } from '../../../../i18n/language';
import { Section, Text } from '../../../../shared/components';
import { selectHasConsent, selectTemplate } from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { DraftTextField, NAME_INPUT } from '../DraftTextField';
import { ConsentToggle } from './ConsentToggle';

export function ConsentFields() {
  const { t } = useTranslation();
  const { consentTexts } = useDraftSelector(selectTemplate);
  const hasConsent = useDraftSelector(selectHasConsent);
  return (
    <Section title={t('visits.steps.consent')}>
      {consentTexts.map((wording, index) => (
        <ConsentToggle key={wording.id} wording={wording} number={index + 1} />
      ))}
      {consentTexts.length === 0 ? (
        <Text isQuiet>{t('visits.consent.none')}</Text>
      ) : (
        <DraftTextField
          step="consent"
          field="givenBy"
          isRequired={hasConsent}
          {...NAME_INPUT}
        />
      )}
    </Section>
  );
}
