import { createContext } from 'react';
import type { ButtonKind } from '../components/ui/Button';
import { useProvided } from './useServices';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: ButtonKind;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function useConfirm(): Confirm {
  return useProvided(ConfirmContext, 'dialog');
}
