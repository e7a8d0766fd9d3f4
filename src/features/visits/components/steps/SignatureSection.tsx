import { useTranslation } from '../../../../i18n/language';
import { Banner, Button, Field, Section } from '../../../../shared/components';
import { useDevice } from '../../../../shared/hooks';
import { selectHasConsent } from '../../draft.selectors';
import { useDraftSelector, useDraftValue } from '../../hooks/useDraft';
import { useFieldError } from '../../hooks/useProblemWords';
import { useSigning } from '../../hooks/useSigning';
import { DraftTextField, NAME_INPUT } from '../DraftTextField';
import { SignaturePicture } from '../media/SignaturePicture';

interface SignatureSectionProps {
  onDrawingChange(isDrawing: boolean): void;
}

export function SignatureSection({ onDrawingChange }: SignatureSectionProps) {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice().views;
  const givenBy = useDraftValue('givenBy');
  const isRequired = useDraftSelector(selectHasConsent);
  const signing = useSigning();
  const error = useFieldError('signature', 'signature');
  const { signature, hasInk } = signing;

  // Clear is there from the start, so that nothing moves the pad between two strokes.
  return (
    <Section
      title={t('visits.steps.signature')}
      aside={
        <Button
          kind="plain"
          icon="eraser"
          label={t('visits.signature.clear.short')}
          spokenLabel={t('visits.signature.clear.full')}
          onPress={signing.clear}
        />
      }
    >
      <Field
        label={t('visits.signature.prompt')}
        hint={t(`visits.signature.${isRequired ? 'meaning' : 'optional'}`)}
        isRequired={isRequired}
        error={signing.error ?? error}
      >
        {signature && !hasInk ? (
          <SignaturePicture drawing={signature.drawing} />
        ) : (
          <SignaturePad
            key={signing.padKey}
            label={t('visits.signature.pad')}
            onDrawingChange={onDrawingChange}
            onStroke={signing.addStroke}
          />
        )}
      </Field>
      {signing.isOutdated && (
        <Banner tone="warning" message={t('visits.signature.outdated')} />
      )}
      <DraftTextField
        step="signature"
        field="signerName"
        prefill={givenBy}
        isRequired={isRequired}
        {...NAME_INPUT}
      />
    </Section>
  );
}
