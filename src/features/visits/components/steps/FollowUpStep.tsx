import type { Draft } from '../../../../../domain/draft';
import { FOLLOW_UP_TYPES } from '../../../../../domain/followUp';
import { LIMITS } from '../../../../../domain/limits';
import { useTranslation } from '../../../../i18n/language';
import {
  DateField,
  FilterPills,
  RadioField,
  Section,
  TextField,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import { shiftDate } from '../../../../shared/utils/date.utils';
import { selectDraft } from '../../draft.selectors';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useFieldError } from '../../hooks/useProblemWords';

type Plan = Draft['followUp'];

function usePlan<Key extends keyof Plan>(key: Key) {
  const edit = useEditDraft();
  return [
    useDraftSelector(state => selectDraft(state).followUp[key]),
    (value: Plan[Key]) =>
      edit(({ followUp }) => ({ followUp: { ...followUp, [key]: value } })),
  ] as const;
}

function DueDateField() {
  const { t } = useTranslation();
  const today = useToday();
  const [dueDate, setDueDate] = usePlan('dueDate');
  const error = useFieldError('followUp', 'dueDate');
  return (
    <>
      <DateField
        isRequired
        label={t('visits.fields.dueDate')}
        value={dueDate}
        earliest={today}
        error={error}
        onChange={setDueDate}
      />
      <FilterPills
        label={t('visits.followUp.shortcuts')}
        options={[
          { value: shiftDate(today, 1), label: t('common.tomorrow') },
          { value: shiftDate(today, 7), label: t('common.nextWeek') },
        ]}
        value={dueDate}
        onChange={setDueDate}
      />
    </>
  );
}

function NoteField() {
  const { t } = useTranslation();
  const [note, setNote] = usePlan('note');
  return (
    <TextField
      multiline
      label={t('visits.followUp.note')}
      value={note}
      maxLength={LIMITS.noteLength}
      onChangeText={setNote}
    />
  );
}

export function FollowUpStep() {
  const { t } = useTranslation();
  const [type, setType] = usePlan('type');
  return (
    <Section title={t('visits.steps.followUp')}>
      <RadioField
        isInline
        label={t('visits.followUp.type')}
        options={[
          ...FOLLOW_UP_TYPES.map(value => ({
            value,
            label: t(`terms.followUpType.${value}`),
          })),
          { value: 'None', label: t('visits.followUp.none') },
        ]}
        value={type ?? 'None'}
        onChange={chosen => setType(chosen === 'None' ? undefined : chosen)}
      />
      {type && (
        <>
          <DueDateField />
          <NoteField />
        </>
      )}
    </Section>
  );
}
