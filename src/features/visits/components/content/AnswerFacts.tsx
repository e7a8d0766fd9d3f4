import { useTranslation } from 'react-i18next';
import { answerTo, type Answer } from '../../../../../domain/answer';
import type { Question } from '../../../../../domain/question';
import { photosAnswering } from '../../../../../domain/draft';
import { Fact } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks';
import { MediaGrid } from '../media/MediaGrid';
import { ChangeMark } from './ChangeMark';
import type { Compared } from './content.types';
import { VisitFact } from './VisitFact';
import { mediaKey } from './mediaKey';

interface AnswerFactsProps extends Compared {
  questions: Question[];
}

export function AnswerFacts({ questions, ...compared }: AnswerFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();

  function inWords(answer: Answer | undefined): string | undefined {
    switch (typeof answer) {
      case 'boolean':
        return t(answer ? 'common.yes' : 'common.no');
      case 'number':
        return format.number(answer);
      case 'object':
        return answer.join(' · ');
      default:
        return answer;
    }
  }

  return questions.map(({ id, label, type }) =>
    type === 'photo' ? (
      <Fact key={id} label={label}>
        <MediaGrid items={photosAnswering(compared.visit, id)} />
        <ChangeMark
          {...compared}
          read={visit => mediaKey(photosAnswering(visit, id))}
        />
      </Fact>
    ) : (
      <VisitFact
        key={id}
        {...compared}
        isAlwaysShown
        label={label}
        read={({ answers }) => inWords(answerTo(answers, id))}
      />
    ),
  );
}
