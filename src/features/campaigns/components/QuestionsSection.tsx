import { useDeferredValue, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import { Section } from '../../../shared/components';
import type { CampaignEditor } from '../hooks/useCampaignEditor';
import { useCardList } from '../hooks/useCardList';
import {
  findStranded,
  toQuestionDraft,
  type QuestionDraft,
} from '../questionDraft';
import { AddButton } from './AddButton';
import { QuestionCard, type CardAction } from './QuestionCard';
import { QuestionFields } from './QuestionFields';
import { ReadyForms } from './ReadyForms';

/** These open with the editor. The rest start out of sight, and are drawn afterwards. */
const FIRST_CARDS = 12;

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
  const drawn = useDeferredValue(Infinity, FIRST_CARDS);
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

  function move(question: QuestionDraft, by: number) {
    const order = cards.without(question.id);
    order.splice(questions.indexOf(question) + by, 0, question);
    if (allows(order, question.id)) {
      editor.edit({ questions: order });
    }
  }

  const handleAction = useLatestCallback(
    (action: CardAction, question: QuestionDraft) => {
      const { id, label } = question;
      const actions = {
        toggle: () => cards.toggle(id),
        moveUp: () => move(question, -1),
        moveDown: () => move(question, 1),
        delete: () => allows(cards.without(id), id) && cards.remove(id, label),
      };
      void actions[action]();
    },
  );

  function renderCard(question: QuestionDraft, place: number) {
    const { id, showIf } = question;
    const path = `questions.${place}`;
    const isRefused =
      objection?.questions === questions && objection.cardId === id;
    return (
      <QuestionCard
        key={id}
        question={question}
        number={place + 1}
        sourceNumber={showIf && numbers.get(showIf.questionId)}
        isLast={place === questions.length - 1}
        objection={isRefused ? objection.message : undefined}
        onAction={handleAction}
      >
        {id === cards.openId || editor.errorAt(path) ? (
          <QuestionFields
            question={question}
            earlier={questions.slice(0, place)}
            errorAt={field => editor.errorAt(`${path}.${field}`)}
            onChange={change => cards.change(id, change)}
          />
        ) : null}
      </QuestionCard>
    );
  }

  return (
    <Section title={t('campaigns.questions.title')}>
      {questions.length === 0 && <ReadyForms onChoose={editor.takeReadyForm} />}
      {questions.slice(0, drawn).map(renderCard)}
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
