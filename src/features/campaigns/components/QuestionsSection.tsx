import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import { FieldError, IconButton, Section } from '../../../shared/components';
import type { CampaignEditor } from '../hooks/useCampaignEditor';
import { useCardList } from '../hooks/useCardList';
import {
  findStranded,
  toQuestionDraft,
  type QuestionDraft,
} from '../questionDraft';
import { AddButton } from './AddButton';
import { FoldedCard } from './FoldedCard';
import { QuestionFields } from './QuestionFields';
import { ReadyForms } from './ReadyForms';

interface QuestionsSectionProps {
  editor: CampaignEditor;
}

interface Objection {
  /** It stands for as long as the questions are these. */
  questions: QuestionDraft[];
  cardId: string;
  message: string;
}

export function QuestionsSection({ editor }: QuestionsSectionProps) {
  const { t } = useTranslation();
  const { questions } = editor.draft;
  const cards = useCardList(questions, next =>
    editor.edit({ questions: next }),
  );
  const [objection, setObjection] = useState<Objection>();
  const numbers = new Map(questions.map(({ id }, place) => [id, place + 1]));

  /** Whether every condition holds in that order. If not, the card says why. */
  function allows(order: QuestionDraft[], cardId: string): boolean {
    const stranded = findStranded(order);
    if (stranded?.showIf) {
      const message = t('campaigns.questions.needed', {
        dependent: numbers.get(stranded.id),
        source: numbers.get(stranded.showIf.questionId),
      });
      setObjection({ questions, cardId, message });
    }
    return !stranded;
  }

  function handleMove(question: QuestionDraft, place: number) {
    const order = cards.without(question.id);
    order.splice(place, 0, question);
    if (allows(order, question.id)) {
      editor.edit({ questions: order });
    }
  }

  function renderCard(question: QuestionDraft, place: number) {
    const { id, label, type, required, showIf } = question;
    const number = place + 1;
    const path = `questions.${place}`;
    return (
      <FoldedCard
        key={id}
        name={t('campaigns.questions.name', { number })}
        title={`${number}. ${label || t('campaigns.questions.untitled')}`}
        summary={[
          t(`terms.questionType.${type}`),
          required && t('common.required'),
          showIf &&
            t('campaigns.questions.dependsOn', {
              number: numbers.get(showIf.questionId),
            }),
        ]}
        isOpen={id === cards.openId || Boolean(editor.errorAt(path))}
        onToggle={() => cards.toggle(id)}
        notice={
          objection?.questions === questions &&
          objection.cardId === id && <FieldError message={objection.message} />
        }
        tools={
          <>
            <IconButton
              icon="arrow-up"
              label={t('campaigns.questions.moveUp', { number })}
              isDisabled={place === 0}
              onPress={() => handleMove(question, place - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('campaigns.questions.moveDown', { number })}
              isDisabled={number === questions.length}
              onPress={() => handleMove(question, place + 1)}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('campaigns.questions.delete', { number })}
              onPress={() =>
                allows(cards.without(id), id) && cards.remove(id, label)
              }
            />
          </>
        }
      >
        <QuestionFields
          question={question}
          earlier={questions.slice(0, place)}
          errorAt={field => editor.errorAt(`${path}.${field}`)}
          onChange={change => cards.change(id, change)}
        />
      </FoldedCard>
    );
  }

  return (
    <Section title={t('campaigns.questions.title')}>
      {questions.length === 0 && <ReadyForms onChoose={editor.takeReadyForm} />}
      {questions.map(renderCard)}
      <AddButton
        label={t('campaigns.questions.add')}
        count={questions.length}
        limit={LIMITS.questions}
        onPress={() =>
          cards.add(id => toQuestionDraft({ id, label: '', type: 'text' }))
        }
      />
    </Section>
  );
}
