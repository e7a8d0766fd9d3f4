import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  /** Draws them with the rest after all. */
  isInView?: boolean;
  children: ReactNode;
}

/** For what starts out of sight: it is drawn after the rest, in slices that a tap can interrupt. */
export function Deferred({ isInView = false, children }: DeferredProps) {
  const isDue = useDeferredValue(true, isInView);
  return (isDue || isInView) && children;
}
