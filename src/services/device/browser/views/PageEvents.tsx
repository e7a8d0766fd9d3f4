import { useEffect, useRef } from 'react';
import type { PageEventsProps } from '../../views.types';
import { listen } from '../listen';

/** False on a screen that another one covers, and behind a dialog. */
function isInFront(marker: Element): boolean {
  return (
    !marker.closest('[aria-hidden=true], [inert]') &&
    marker.closest('[role=dialog]') === document.querySelector('[role=dialog]')
  );
}

/** A held key does not count, so that it cannot act on one record after another. */
function isPlainKey(event: KeyboardEvent): boolean {
  return (
    !(event.ctrlKey || event.metaKey || event.altKey || event.repeat) &&
    !document.activeElement?.matches('input, textarea, select')
  );
}

export function PageEvents({ shortcuts, hasUnsavedChanges }: PageEventsProps) {
  const marker = useRef<HTMLSpanElement>(null);

  useEffect(
    () =>
      listen<KeyboardEvent>(document, ['keydown'], event => {
        const act = shortcuts?.[event.key];
        if (
          act &&
          isPlainKey(event) &&
          marker.current &&
          isInFront(marker.current)
        ) {
          event.preventDefault();
          act();
        }
      }),
    [shortcuts],
  );

  useEffect(
    () =>
      hasUnsavedChanges
        ? listen(window, ['beforeunload'], event => event.preventDefault())
        : undefined,
    [hasUnsavedChanges],
  );

  return <span ref={marker} hidden />;
}
