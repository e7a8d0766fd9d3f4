import { shownQuestions } from '../../../../../domain/answer';
import { attachmentsIn } from '../../../../../domain/draft';
import type { Submission } from '../../../../../domain/visit';
import { useTranslation } from '../../../../i18n/language';
import {
  Columns,
  Deferred,
  Fact,
  Section,
} from '../../../../shared/components';
import { useIsDesk } from '../../../../shared/hooks';
import { MediaGrid } from '../media/MediaGrid';
import { SignaturePicture } from '../media/SignaturePicture';
import { AnswerFacts } from './AnswerFacts';
import { ChangeMark } from './ChangeMark';
import { ConsentFacts } from './ConsentFacts';
import type { VisitContentProps } from './content.types';
import { mediaKey } from './mediaKey';
import { OutcomeFacts } from './OutcomeFacts';
import { VisitFact } from './VisitFact';

/** All that a visit holds, read-only, against the form that it was made on. */
export function VisitContent({ template, ...compared }: VisitContentProps) {
  const { t, format } = useTranslation();
  const isDesk = useIsDesk();
  const { visit, previous } = compared;
  const { signature, geo } = visit;
  const questions = shownQuestions(template.questions, visit.answers);
  const drawing = visit.media.find(({ id }) => id === signature?.mediaId);

  const looseFilesOf = (source: Submission) =>
    attachmentsIn(source, template).filter(({ questionId }) => !questionId);
  const eitherHas = (read: (source: Submission) => unknown) =>
    Boolean(read(visit) || (previous && read(previous)));

  const hasFiles = eitherHas(source => looseFilesOf(source).length);
  const hasConsents = template.consentTexts.length > 0;

  const findings = (
    <>
      <Section title={t('visits.steps.outcome')}>
        <OutcomeFacts {...compared} template={template} />
        <VisitFact
          {...compared}
          label={t('visits.fields.notes')}
          read={({ notes }) => notes}
        />
        <VisitFact
          {...compared}
          label={t('visits.steps.followUp')}
          read={({ followUp }) =>
            followUp &&
            [
              t(`terms.followUpType.${followUp.type}`),
              followUp.dueDate && format.date(followUp.dueDate),
              followUp.note,
            ]
              .filter(Boolean)
              .join(' · ')
          }
        />
      </Section>

      {eitherHas(({ household }) => household) && (
        <Section title={t('visits.household.noted')}>
          <VisitFact
            {...compared}
            label={t('visits.fields.householdName')}
            read={({ household }) => household?.name}
          />
          <VisitFact
            {...compared}
            label={t('visits.fields.householdPhone')}
            read={({ household }) => household?.phone}
          />
        </Section>
      )}

      {questions.length > 0 && (
        <Section title={t('visits.content.answers')}>
          <AnswerFacts {...compared} questions={questions} />
        </Section>
      )}
    </>
  );

  const evidence = (
    <Deferred isInView={isDesk}>
      {hasFiles && (
        <Section
          title={t('visits.fields.media')}
          aside={
            <ChangeMark
              {...compared}
              read={source => mediaKey(looseFilesOf(source))}
            />
          }
        >
          <MediaGrid items={looseFilesOf(visit)} />
        </Section>
      )}

      {hasConsents && (
        <Section title={t('visits.steps.consent')}>
          <ConsentFacts {...compared} template={template} />
        </Section>
      )}

      {signature && drawing && (
        <Section
          title={t('visits.steps.signature')}
          aside={
            <ChangeMark
              {...compared}
              read={source => source.signature?.mediaId}
            />
          }
        >
          <SignaturePicture drawing={drawing} />
          <VisitFact
            {...compared}
            label={t('visits.signature.signedAt', {
              when: format.moment(signature.at),
            })}
            read={source => source.signature?.signerName}
          />
        </Section>
      )}

      {geo && (
        <Section title={t('visits.location.title')}>
          <Fact
            label={t('visits.location.accuracy', {
              metres: format.number(Math.ceil(geo.accuracyM)),
            })}
          >
            {`${geo.lat.toFixed(5)}, ${geo.lng.toFixed(5)}`}
          </Fact>
        </Section>
      )}
    </Deferred>
  );

  return (
    <Columns narrowest={380}>
      {findings}
      {(hasFiles || hasConsents || signature || geo) && evidence}
    </Columns>
  );
}
