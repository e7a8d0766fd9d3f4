import { createContext } from 'react';
import type { Formats } from '../utils/format.utils';
import { useProvided } from './useServices';

export const FormatsContext = createContext<Formats | undefined>(undefined);

/** Dates and numbers as the user's language writes them. */
export function useFormat(): Formats {
  return useProvided(FormatsContext, 'formats');
}
