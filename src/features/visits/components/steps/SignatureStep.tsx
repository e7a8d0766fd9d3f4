import { useTranslation } from '../../../../i18n/language';
import { Banner, Deferred } from '../../../../shared/components';
import { selectProblemsAt } from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { SignedSummary } from '../content/SignedSummary';
import { SignatureSection } from './SignatureSection';
import type { StepProps } from './step.types';

export function SignatureStep({ onDrawingChange }: StepProps) {
  const { t } = useTranslation();
  const isTooEarly = useDraftSelector(
    state => selectProblemsAt(state, 'outcome').length > 0,
  );
  return (
    <>
      {isTooEarly && (
        <Banner tone="warning" message={t('visits.signature.tooEarly')} />
      )}
      <SignatureSection onDrawingChange={onDrawingChange} />
      <Deferred>
        <SignedSummary />
      </Deferred>
    </>
  );
}
