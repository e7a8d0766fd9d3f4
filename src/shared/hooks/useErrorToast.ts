import { useEffect } from 'react';
import { useToast } from './useToast';

/** Tells of an action's error where a banner might be scrolled out of sight, as in a long list. */
export function useErrorToast(error: string | undefined): void {
  const toast = useToast();
  useEffect(() => {
    if (error) {
      toast({ message: error });
    }
  }, [error, toast]);
}
