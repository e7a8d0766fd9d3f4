import { memo } from 'react';
import { answerTo, type Answer } from '../../../../../domain/answer';
import type { Question } from '../../../../../domain/question';
import { selectDraft } from '../../draft.selectors';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useFieldError } from '../../hooks/useProblemWords';
import { ANSWER_INPUTS } from './AnswerInputs';

interface QuestionFieldProps {
  question: Question;
}

function ConnectedQuestion({ question }: QuestionFieldProps) {
  const { id, label, type, required } = question;
  const edit = useEditDraft();
  const answer = useDraftSelector(state =>
    answerTo(selectDraft(state).answers, id),
  );
  const error = useFieldError('questions', id);
  const Input = ANSWER_INPUTS[type];

  function handleChange(next: Answer) {
    edit(({ answers }) => ({ answers: { ...answers, [id]: next } }));
  }

  return (
    <Input
      question={question}
      field={{ label, error, isRequired: required }}
      answer={answer}
      onChange={handleChange}
    />
  );
}

export const QuestionField = memo(ConnectedQuestion);
