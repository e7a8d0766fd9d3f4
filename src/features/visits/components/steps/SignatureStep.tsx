import { useTranslation } from 'react-i18next';
import { Banner, Section } from '../../../../shared/components';
import { selectHasConsent, selectProblemsAt } from '../../draft.selectors';
import { useDraftSelector, useDraftValue } from '../../hooks/useDraft';
import { SignedSummary } from '../content/SignedSummary';
import { DraftTextField, NAME_INPUT } from '../DraftTextField';
import { SignatureField } from './SignatureField';
import type { StepProps } from './step.types';

export function SignatureStep({ onDrawingChange }: StepProps) {
  const { t } = useTranslation();
  const givenBy = useDraftValue('givenBy');
  const isRequired = useDraftSelector(selectHasConsent);
  const isTooEarly = useDraftSelector(
    state => selectProblemsAt(state, 'outcome').length > 0,
  );
  return (
    <>
      {isTooEarly && (
        <Banner tone="warning" message={t('visits.signature.tooEarly')} />
      )}
      <Section title={t('visits.steps.signature')}>
        <DraftTextField
          step="signature"
          field="signerName"
          prefill={givenBy}
          isRequired={isRequired}
          {...NAME_INPUT}
        />
        <SignatureField
          isRequired={isRequired}
          onDrawingChange={onDrawingChange}
        />
      </Section>
      <SignedSummary />
    </>
  );
}
