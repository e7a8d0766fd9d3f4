import { useEffect, useState } from 'react';
import { MINUTE } from '../../../domain/time';
import { useDevice } from './useServices';

/** Reads the device's clock on each minute and on coming to the front. `read` must be stable. */
export function useClockReading<Reading>(
  read: (now: number) => Reading,
): Reading {
  const { clock, lifecycle } = useDevice();
  const [reading, setReading] = useState(() => read(clock.now()));

  useEffect(() => {
    let cancel = () => {};
    function check() {
      cancel();
      setReading(read(clock.now()));
      cancel = clock.after(MINUTE - (clock.now() % MINUTE), check);
    }
    check();
    const stopListening = lifecycle.onForeground(check);
    return () => {
      cancel();
      stopListening();
    };
  }, [clock, lifecycle, read]);

  return reading;
}
