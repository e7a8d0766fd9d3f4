import { needsTier } from '../../../../../domain/campaign';
import { LIMITS } from '../../../../../domain/limits';
import { outcomeOf } from '../../../../../domain/template';
import { useTranslation } from '../../../../i18n/language';
import {
  RadioField,
  Section,
  SelectField,
} from '../../../../shared/components';
import { selectTemplate } from '../../draft.selectors';
import {
  useDraftSelector,
  useDraftValue,
  useEditDraft,
} from '../../hooks/useDraft';
import { useFieldError } from '../../hooks/useProblemWords';
import { DraftTextField } from '../DraftTextField';

/** Up to here every option is in sight and one tap away. */
const MOST_IN_SIGHT = 8;

interface OutcomeChoiceProps {
  field: 'outcomeCode' | 'serviceTier';
  options: { value: string; label: string }[];
}

function OutcomeChoice({ field, options }: OutcomeChoiceProps) {
  const { t } = useTranslation();
  const edit = useEditDraft();
  const value = useDraftValue(field);
  const error = useFieldError('outcome', field);
  const Choice = options.length > MOST_IN_SIGHT ? SelectField : RadioField;
  return (
    <Choice
      isRequired
      label={t(`visits.fields.${field}`)}
      options={options}
      value={value}
      error={error}
      onChange={chosen => edit({ [field]: chosen })}
    />
  );
}

export function OutcomeFields() {
  const { t } = useTranslation();
  const template = useDraftSelector(selectTemplate);
  const outcome = outcomeOf(template, useDraftValue('outcomeCode'));
  const { outcomeCodes, serviceTiers } = template;

  const tierField =
    serviceTiers.length > 0 ? (
      <OutcomeChoice
        field="serviceTier"
        options={serviceTiers.map(tier => ({ value: tier, label: tier }))}
      />
    ) : (
      <DraftTextField isRequired step="outcome" field="serviceTier" />
    );

  return (
    <Section title={t('visits.steps.outcome')}>
      <OutcomeChoice
        field="outcomeCode"
        options={outcomeCodes.map(({ code, label }) => ({
          value: code,
          label,
        }))}
      />
      {outcome && needsTier(outcome) && tierField}
      <DraftTextField
        multiline
        step="outcome"
        field="notes"
        maxLength={LIMITS.noteLength}
      />
    </Section>
  );
}
