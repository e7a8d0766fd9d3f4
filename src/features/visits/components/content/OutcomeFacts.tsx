import { outcomeOf } from '../../../../../domain/template';
import { useTranslation } from '../../../../i18n/language';
import type { VisitContentProps } from './content.types';
import { VisitFact } from './VisitFact';

export function OutcomeFacts({ template, ...compared }: VisitContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <VisitFact
        {...compared}
        isAlwaysShown
        label={t('visits.fields.outcomeCode')}
        read={({ outcomeCode }) => outcomeOf(template, outcomeCode)?.label}
      />
      <VisitFact
        {...compared}
        label={t('visits.fields.serviceTier')}
        read={({ serviceTier }) => serviceTier}
      />
    </>
  );
}
