import { useState } from 'react';
import { shownQuestions } from '../../../../../domain/answer';
import { isCoveredBySignature } from '../../../../../domain/signature';
import { useTranslation } from '../../../../i18n/language';
import { Fact, Section } from '../../../../shared/components';
import { selectForm, selectSubmission } from '../../draft.selectors';
import { useDraftSelector, useDraftStore } from '../../hooks/useDraft';
import { AnswerFacts } from './AnswerFacts';
import { ConsentFacts } from './ConsentFacts';
import { OutcomeFacts } from './OutcomeFacts';

/** Shows the signer all that the signature covers. */
export function SignedSummary() {
  const { t } = useTranslation();
  const store = useDraftStore();
  const { template, addressLine } = useDraftSelector(selectForm);
  // Nothing on the signature's step can change these, so they are read once.
  const [visit] = useState(() => selectSubmission(store.getState()));
  const questions = shownQuestions(template.questions, visit.answers);

  return (
    <Section title={t('visits.signature.covers')}>
      <Fact label={t('visits.signature.address')}>{addressLine}</Fact>
      <OutcomeFacts visit={visit} template={template} />
      <AnswerFacts
        visit={visit}
        questions={questions.filter(isCoveredBySignature)}
      />
      <ConsentFacts visit={visit} template={template} />
    </Section>
  );
}
