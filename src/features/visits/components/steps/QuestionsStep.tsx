import { shallowEqual } from 'react-redux';
import { useTranslation } from '../../../../i18n/language';
import { Deferred, Section, Text } from '../../../../shared/components';
import {
  selectFlaggedCodes,
  selectShownQuestions,
} from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { QuestionField } from '../questions/QuestionField';

/** As many as a phone shows. */
const FIRST_QUESTIONS = 5;

export function QuestionsStep() {
  const { t } = useTranslation();
  const questions = useDraftSelector(selectShownQuestions, shallowEqual);
  // The focus can move only to a field that has been drawn.
  const hasErrors = useDraftSelector(
    state => selectFlaggedCodes(state).size > 0,
  );
  return (
    <Section title={t('visits.steps.questions')}>
      {questions.map((question, index) => (
        <Deferred
          key={question.id}
          isInView={index < FIRST_QUESTIONS || hasErrors}
        >
          <QuestionField question={question} />
        </Deferred>
      ))}
      {questions.length === 0 && (
        <Text isQuiet>{t('visits.questions.none')}</Text>
      )}
    </Section>
  );
}
