import { memo, type ReactNode } from 'react';
import { useTranslation } from '../../../i18n/language';
import { FieldError, IconButton } from '../../../shared/components';
import type { QuestionDraft } from '../questionDraft';
import { FoldedCard } from './FoldedCard';

export type CardAction = 'toggle' | 'moveUp' | 'moveDown' | 'delete';

interface QuestionCardProps {
  question: QuestionDraft;
  number: number;
  /** The number of the question that this one depends on. */
  sourceNumber?: number;
  isLast: boolean;
  /** Why the last move or deletion was refused. */
  objection?: string;
  /** The fields, given only while the card is open. */
  children: ReactNode;
  onAction(action: CardAction, question: QuestionDraft): void;
}

function NumberedCard({
  question,
  number,
  sourceNumber,
  isLast,
  objection,
  children,
  onAction,
}: QuestionCardProps) {
  const { t } = useTranslation();
  const tools = [
    ['moveUp', 'arrow-up', number === 1],
    ['moveDown', 'arrow-down', isLast],
    ['delete', 'trash-can-outline', false],
  ] as const;

  return (
    <FoldedCard
      name={t('campaigns.questions.name', { number })}
      title={`${number}. ${question.label || t('campaigns.questions.untitled')}`}
      summary={[
        t(`terms.questionType.${question.type}`),
        question.required && t('common.required'),
        question.showIf &&
          t('campaigns.questions.dependsOn', { number: sourceNumber }),
      ]}
      isOpen={Boolean(children)}
      onToggle={() => onAction('toggle', question)}
      notice={objection ? <FieldError message={objection} /> : null}
      tools={tools.map(([action, icon, isDisabled]) => (
        <IconButton
          key={action}
          icon={icon}
          label={t(`campaigns.questions.${action}`, { number })}
          isDisabled={isDisabled}
          onPress={() => onAction(action, question)}
        />
      ))}
    >
      {children}
    </FoldedCard>
  );
}

/** Typing into a long form leaves its folded cards alone. */
export const QuestionCard = memo(NumberedCard);
