import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Section, Text } from '../../../../shared/components';
import { selectShownQuestions } from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { QuestionField } from '../questions/QuestionField';

export function QuestionsStep() {
  const { t } = useTranslation();
  const questions = useDraftSelector(selectShownQuestions, shallowEqual);
  return (
    <Section title={t('visits.steps.questions')}>
      {questions.map(question => (
        <QuestionField key={question.id} question={question} />
      ))}
      {questions.length === 0 && (
        <Text isQuiet>{t('visits.questions.none')}</Text>
      )}
    </Section>
  );
}
