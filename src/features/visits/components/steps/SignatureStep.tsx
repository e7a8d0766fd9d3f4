import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Section } from '../../../../shared/components';
import { selectHasConsent } from '../../draft.selectors';
import { useDraftSelector, useDraftValue } from '../../hooks/useDraft';
import { SignedSummary } from '../content/SignedSummary';
import { DraftTextField, NAME_INPUT } from '../DraftTextField';
import { SignatureField } from './SignatureField';
import type { StepProps } from './step.types';

export function SignatureStep({ onDrawingChange }: StepProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const givenBy = useDraftValue('givenBy');
  const isRequired = useDraftSelector(selectHasConsent);
  return (
    <>
      <Section title={t('visits.steps.signature')}>
        <DraftTextField
          step="signature"
          field="signerName"
          prefill={givenBy}
          isRequired={isRequired}
          {...NAME_INPUT}
        />
        {/* A narrower pad would crop the ink, so a new width shows the saved picture instead. */}
        <SignatureField
          key={width}
          isRequired={isRequired}
          onDrawingChange={onDrawingChange}
        />
      </Section>
      <SignedSummary />
    </>
  );
}
