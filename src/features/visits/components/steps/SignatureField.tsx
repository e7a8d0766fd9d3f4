import { useTranslation } from 'react-i18next';
import { Banner, Button, Field } from '../../../../shared/components';
import { useDevice } from '../../../../shared/hooks';
import { useFieldError } from '../../hooks/useProblemWords';
import { useSigning } from '../../hooks/useSigning';
import { SignaturePicture } from '../media/SignaturePicture';

interface SignatureFieldProps {
  isRequired: boolean;
  onDrawingChange(isDrawing: boolean): void;
}

export function SignatureField({
  isRequired,
  onDrawingChange,
}: SignatureFieldProps) {
  const { t } = useTranslation();
  const { SignaturePad } = useDevice().views;
  const signing = useSigning();
  const error = useFieldError('signature', 'signature');
  const { signature, hasInk } = signing;

  return (
    <>
      {signing.isOutdated && (
        <Banner tone="warning" message={t('visits.signature.outdated')} />
      )}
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
      {(signature || hasInk) && (
        <Button
          kind="outline"
          icon="eraser"
          label={t('visits.signature.clear')}
          onPress={signing.clear}
        />
      )}
    </>
  );
}
