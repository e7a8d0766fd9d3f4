import { answerTo, type Answer } from '../../../../../domain/answer';
import type { Question } from '../../../../../domain/question';
import { photosAnswering } from '../../../../../domain/draft';
import { useTranslation } from '../../../../i18n/language';
import { Deferred, Fact } from '../../../../shared/components';
import { useIsDesk } from '../../../../shared/hooks';
import { MediaGrid } from '../media/MediaGrid';
import { ChangeMark } from './ChangeMark';
import type { Compared } from './content.types';
import { VisitFact } from './VisitFact';
import { mediaKey } from './mediaKey';

/** As many as a phone shows under the outcome. */
const FIRST_ANSWERS = 5;

interface AnswerFactsProps extends Compared {
  questions: Question[];
}

export function AnswerFacts({ questions, ...compared }: AnswerFactsProps) {
  const { t, format } = useTranslation();
  const isDesk = useIsDesk();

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

  return questions.map(({ id, label, type }, index) => (
    <Deferred key={id} isInView={isDesk || index < FIRST_ANSWERS}>
      {type === 'photo' ? (
        <Fact label={label}>
          <MediaGrid items={photosAnswering(compared.visit, id)} />
          <ChangeMark
            {...compared}
            read={visit => mediaKey(photosAnswering(visit, id))}
          />
        </Fact>
      ) : (
        <VisitFact
          {...compared}
          isAlwaysShown
          label={label}
          read={({ answers }) => inWords(answerTo(answers, id))}
        />
      )}
    </Deferred>
  ));
}
