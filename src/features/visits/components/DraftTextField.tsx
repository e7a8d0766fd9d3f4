import type { ComponentProps } from 'react';
import { LIMITS } from '../../../../domain/limits';
import type { VisitStep } from '../../../../domain/submitConditions';
import { useTranslation } from '../../../i18n/language';
import { TextField } from '../../../shared/components';
import { useDraftValue, useEditDraft } from '../hooks/useDraft';
import { useFieldError } from '../hooks/useProblemWords';

/** A householder's name is not the agent's to have corrected or remembered by the keyboard. */
export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

interface DraftTextFieldProps extends Partial<
  ComponentProps<typeof TextField>
> {
  step: VisitStep;
  field:
    | 'givenBy'
    | 'serviceTier'
    | 'notes'
    | 'householdName'
    | 'householdPhone'
    | 'signerName';
  /** Shown until the agent types. */
  prefill?: string;
}

export function DraftTextField({
  step,
  field,
  prefill = '',
  ...inputProps
}: DraftTextFieldProps) {
  const { t } = useTranslation();
  const edit = useEditDraft();
  const value = useDraftValue(field);
  const error = useFieldError(step, field);
  return (
    <TextField
      label={t(`visits.fields.${field}`)}
      value={value ?? prefill}
      error={error}
      autoComplete="off"
      maxLength={LIMITS.nameLength}
      onChangeText={text => edit({ [field]: text })}
      {...inputProps}
    />
  );
}
