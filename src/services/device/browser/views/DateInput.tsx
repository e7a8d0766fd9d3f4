import type { CSSProperties } from 'react';
import { Surfaces } from '../../../../theme';
import type { DateInputProps } from '../../views.types';

/** Without a maximum, the year takes six digits. */
const LATEST = '9999-12-31';

export function DateInput({
  label,
  value,
  earliest,
  isInvalid,
  onChange,
}: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ''}
      min={earliest}
      max={LATEST}
      style={isInvalid ? INVALID_INPUT : INPUT}
      onChange={event => onChange(event.target.value || undefined)}
    />
  );
}

const { paddingHorizontal, ...surface } = Surfaces.input;

const INPUT: CSSProperties = {
  ...surface,
  appearance: 'none',
  boxSizing: 'border-box',
  width: '100%',
  paddingInline: paddingHorizontal,
  borderStyle: 'solid',
  fontFamily: 'inherit',
};

const INVALID_INPUT = { ...INPUT, ...Surfaces.invalidInput };
