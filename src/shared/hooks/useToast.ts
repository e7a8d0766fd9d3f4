import { createContext } from 'react';
import { useProvided } from './useServices';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

/** With nothing to say, it takes the last toast away. */
type ShowToast = (toast: Toast | undefined) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

/** A short note that something worked, with at most one way on from it. */
export function useToast(): ShowToast {
  return useProvided(ToastContext, 'toast');
}
