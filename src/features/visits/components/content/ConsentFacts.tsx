import { consentGiven } from '../../../../../domain/signature';
import { ChangeMark } from './ChangeMark';
import { ConsentEntry } from './ConsentEntry';
import type { VisitContentProps } from './content.types';

export function ConsentFacts({ template, ...compared }: VisitContentProps) {
  return template.consentTexts.map(wording => (
    <ConsentEntry
      key={wording.id}
      visit={compared.visit}
      wording={wording}
      aside={
        <ChangeMark
          {...compared}
          read={visit => consentGiven(visit, wording.id)?.givenBy}
        />
      }
    />
  ));
}
