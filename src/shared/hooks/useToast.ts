import { createContext } from 'react';
import { useProvided } from './useServices';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const ToastContext = createContext<((toast: Toast) => void) | undefined>(
  undefined,
);

/** A short note that something worked, with at most one way on from it. */
export function useToast(): (toast: Toast) => void {
  return useProvided(ToastContext, 'toast');
}
