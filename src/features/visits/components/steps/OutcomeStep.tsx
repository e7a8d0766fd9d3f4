import { useTranslation } from '../../../../i18n/language';
import { Columns, Section, Text } from '../../../../shared/components';
import { selectForm } from '../../draft.selectors';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { DraftTextField, NAME_INPUT } from '../DraftTextField';
import { OutcomeFields } from './OutcomeFields';

export function OutcomeStep() {
  const { t } = useTranslation();
  const edit = useEditDraft();
  const customer = useDraftSelector(state => selectForm(state).customer);

  // A number needs a name, and at an unknown door the consent has just given one.
  function handlePhoneChange(householdPhone: string) {
    edit(({ householdName, givenBy }) => ({
      householdPhone,
      householdName: householdName ?? (customer ? undefined : givenBy),
    }));
  }

  return (
    <>
      <OutcomeFields />
      <Section title={t('visits.household.title')}>
        <Text variant="detail" isQuiet>
          {t(`visits.household.${customer ? 'known' : 'unknown'}`)}
        </Text>
        <Columns>
          <DraftTextField
            step="outcome"
            field="householdName"
            prefill={customer?.name}
            {...NAME_INPUT}
          />
          <DraftTextField
            step="outcome"
            field="householdPhone"
            prefill={customer?.phone}
            inputMode="tel"
            onChangeText={handlePhoneChange}
          />
        </Columns>
      </Section>
    </>
  );
}
