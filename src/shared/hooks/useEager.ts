import { startTransition, useOptimistic } from 'react';

/** For a control that redraws a list: it shows its new value at once, and the list follows. */
export function useEager<Value>(
  value: Value,
  onChange: (value: Value) => void,
) {
  const [shown, setShown] = useOptimistic(value);

  function change(next: Value) {
    startTransition(() => {
      setShown(next);
      onChange(next);
    });
  }

  return [shown, change] as const;
}
