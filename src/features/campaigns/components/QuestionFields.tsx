import { hasOptions, QUESTION_TYPES } from '../../../../domain/question';
import { useTranslation } from '../../../i18n/language';
import {
  Columns,
  Row,
  SelectField,
  TextField,
  Toggle,
} from '../../../shared/components';
import type { QuestionDraft } from '../questionDraft';
import { ConditionFields } from './ConditionFields';

const BOUNDS = ['min', 'max'] as const;

interface QuestionFieldsProps {
  question: QuestionDraft;
  earlier: QuestionDraft[];
  errorAt(field: keyof QuestionDraft): string | undefined;
  onChange(change: Partial<QuestionDraft>): void;
}

export function QuestionFields({
  question,
  earlier,
  errorAt,
  onChange,
}: QuestionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Columns>
        <TextField
          isRequired
          autoFocus={!question.label && !errorAt('label')}
          label={t('campaigns.questions.label')}
          value={question.label}
          error={errorAt('label')}
          onChangeText={label => onChange({ label })}
        />
        <SelectField
          label={t('campaigns.questions.type')}
          options={QUESTION_TYPES.map(value => ({
            value,
            label: t(`terms.questionType.${value}`),
          }))}
          value={question.type}
          onChange={type => onChange({ type })}
        />
      </Columns>
      {hasOptions(question.type) && (
        <TextField
          isRequired
          multiline
          numberOfLines={6}
          label={t('campaigns.questions.options')}
          hint={t('campaigns.questions.optionsHint')}
          value={question.options}
          error={errorAt('options')}
          onChangeText={options => onChange({ options })}
        />
      )}
      {question.type === 'number' && (
        <Columns narrowest={110}>
          {BOUNDS.map(bound => (
            <TextField
              key={bound}
              // Unlike the number pads, this keyboard has a minus sign.
              keyboardType="numbers-and-punctuation"
              label={t(`campaigns.questions.${bound}`)}
              value={question[bound]}
              error={errorAt(bound)}
              onChangeText={text => onChange({ [bound]: text })}
            />
          ))}
        </Columns>
      )}
      {earlier.length > 0 && (
        <ConditionFields
          condition={question.showIf}
          earlier={earlier}
          error={errorAt('showIf')}
          onChange={showIf => onChange({ showIf })}
        />
      )}
      <Row>
        <Toggle
          label={t('campaigns.questions.required')}
          isChecked={question.required}
          onChange={required => onChange({ required })}
        />
      </Row>
    </>
  );
}
