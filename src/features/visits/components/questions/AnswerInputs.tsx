import type { ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Answer } from '../../../../../domain/answer';
import { LIMITS } from '../../../../../domain/limits';
import type { Question, QuestionType } from '../../../../../domain/question';
import { useTranslation } from '../../../../i18n/language';
import {
  Field,
  RadioField,
  SelectField,
  TextField,
  Toggle,
  type FieldBasics,
} from '../../../../shared/components';
import { toggled } from '../../../../shared/utils/list.utils';
import { Space } from '../../../../theme';
import { useRangeWords } from '../../hooks/useProblemWords';
import { AttachmentList } from '../media/AttachmentList';

const NO_ANSWER = '';

/** As many digits as a number holds exactly. */
const LONGEST_NUMBER = 15;

/** The decimal pad has no minus sign. */
const SIGNED_KEYPAD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface AnswerInputProps {
  question: Question;
  field: FieldBasics;
  answer: Answer | undefined;
  onChange(answer: Answer): void;
}

function TextAnswer({ field, answer = NO_ANSWER, onChange }: AnswerInputProps) {
  return (
    <TextField
      {...field}
      value={String(answer)}
      autoComplete="off"
      maxLength={LIMITS.noteLength}
      onChangeText={onChange}
    />
  );
}

function NumberAnswer({
  question,
  field,
  answer = NO_ANSWER,
  onChange,
}: AnswerInputProps) {
  const { i18n } = useTranslation();
  const rangeWords = useRangeWords();
  const { min = -Infinity } = question;
  return (
    <TextField
      {...field}
      hint={field.error ? undefined : rangeWords(question, 'hint')}
      value={
        typeof answer === 'number'
          ? answer.toLocaleString(i18n.language, {
              useGrouping: false,
              maximumFractionDigits: LONGEST_NUMBER,
            })
          : String(answer)
      }
      keyboardType={min >= 0 ? 'decimal-pad' : SIGNED_KEYPAD}
      autoComplete="off"
      maxLength={LONGEST_NUMBER}
      onChangeText={onChange}
    />
  );
}

function YesNoAnswer({ field, answer, onChange }: AnswerInputProps) {
  const { t } = useTranslation();
  const value = String(answer);
  // A second tap takes back an optional answer.
  const handleChange = (chosen: string) =>
    onChange(
      chosen === value && !field.isRequired ? NO_ANSWER : chosen === 'true',
    );
  return (
    <RadioField
      {...field}
      isInline
      options={[
        { value: 'true', label: t('common.yes') },
        { value: 'false', label: t('common.no') },
      ]}
      value={value}
      onChange={handleChange}
    />
  );
}

function SingleAnswer({
  question,
  field,
  answer = NO_ANSWER,
  onChange,
}: AnswerInputProps) {
  const { t } = useTranslation();
  return (
    <SelectField
      {...field}
      options={[
        { value: NO_ANSWER, label: t('common.choose') },
        ...question.options.map(option => ({ value: option, label: option })),
      ]}
      value={String(answer)}
      onChange={onChange}
    />
  );
}

function MultiAnswer({ question, field, answer, onChange }: AnswerInputProps) {
  const { options } = question;
  const chosen = Array.isArray(answer) ? answer : [];

  function handleToggle(tapped: string) {
    const next = toggled(chosen, tapped);
    onChange(options.filter(option => next.includes(option)));
  }

  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.group}>
        {options.map(option => (
          <Toggle
            key={option}
            label={option}
            isChecked={chosen.includes(option)}
            onChange={() => handleToggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}

function PhotoAnswer({ question, field }: AnswerInputProps) {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label}>
        <AttachmentList questionId={question.id} />
      </View>
    </Field>
  );
}

export const ANSWER_INPUTS: Record<
  QuestionType,
  ComponentType<AnswerInputProps>
> = {
  text: TextAnswer,
  number: NumberAnswer,
  bool: YesNoAnswer,
  single: SingleAnswer,
  multi: MultiAnswer,
  photo: PhotoAnswer,
};

const styles = StyleSheet.create({
  group: { gap: Space.sm },
});
