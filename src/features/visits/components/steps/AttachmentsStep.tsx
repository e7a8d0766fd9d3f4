import { LIMITS } from '../../../../../domain/limits';
import { useTranslation } from '../../../../i18n/language';
import { Field, Section, Text } from '../../../../shared/components';
import { selectAttachmentCount } from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { useFieldError } from '../../hooks/useProblemWords';
import { AttachmentList } from '../media/AttachmentList';

export function AttachmentsStep() {
  const { t } = useTranslation();
  const used = useDraftSelector(selectAttachmentCount);
  const error = useFieldError('attachments', 'media');
  return (
    <Section
      title={t('visits.steps.attachments')}
      aside={
        <Text variant="label" isQuiet aria-live="polite">
          {t('visits.media.count', { used, most: LIMITS.attachmentsPerVisit })}
        </Text>
      }
    >
      <Field
        label={t('visits.fields.media')}
        hint={t('visits.media.hint')}
        error={error}
      >
        <AttachmentList />
      </Field>
    </Section>
  );
}
