import { hasOptions } from '../../../../domain/question';
import { useTranslation } from '../../../i18n/language';
import { Columns, SelectField, TextField } from '../../../shared/components';
import { linesOf, type QuestionDraft } from '../questionDraft';

const ALWAYS = '';

interface ConditionFieldsProps {
  condition: QuestionDraft['showIf'];
  earlier: QuestionDraft[];
  error: string | undefined;
  onChange(condition: QuestionDraft['showIf']): void;
}

/** Which earlier answer makes the agent's form show a question. */
export function ConditionFields({
  condition,
  earlier,
  error,
  onChange,
}: ConditionFieldsProps) {
  const { t } = useTranslation();
  const source = earlier.find(({ id }) => id === condition?.questionId);
  const sources = earlier.flatMap((question, place) =>
    question.type === 'photo' && question !== source
      ? []
      : {
          value: question.id,
          label: t('campaigns.condition.after', {
            number: place + 1,
            label: question.label,
          }),
        },
  );

  function renderAnswer({ id: questionId, type, options }: QuestionDraft) {
    const field = {
      label: t('campaigns.condition.answer'),
      value: String(condition?.equals),
      isRequired: true,
      error,
    };
    const handleAnswer = (equals: string | boolean) =>
      onChange({ questionId, equals });

    if (type === 'bool') {
      return (
        <SelectField
          {...field}
          options={[
            { value: 'true', label: t('common.yes') },
            { value: 'false', label: t('common.no') },
          ]}
          onChange={value => handleAnswer(value === 'true')}
        />
      );
    }
    return hasOptions(type) ? (
      <SelectField
        {...field}
        options={[...new Set(linesOf(options))].map(value => ({
          value,
          label: value,
        }))}
        onChange={handleAnswer}
      />
    ) : (
      <TextField {...field} onChangeText={handleAnswer} />
    );
  }

  return (
    <Columns>
      <SelectField
        label={t('campaigns.condition.when')}
        options={[
          { value: ALWAYS, label: t('campaigns.condition.always') },
          ...sources,
        ]}
        value={source?.id ?? ALWAYS}
        onChange={questionId =>
          onChange(
            questionId === ALWAYS ? undefined : { questionId, equals: '' },
          )
        }
      />
      {source && renderAnswer(source)}
    </Columns>
  );
}
