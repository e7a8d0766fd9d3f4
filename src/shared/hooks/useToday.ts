import { useEffect, useState } from 'react';
import { MINUTE, type CalendarDate } from '../../../domain/time';
import { toCalendarDate } from '../utils/date.utils';
import { useDevice } from './useServices';

/** The device's date. It turns over at midnight, and follows a change of clock or time zone. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useDevice();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useEffect(() => {
    let cancel = () => {};
    function check() {
      cancel();
      setToday(toCalendarDate(clock.now()));
      cancel = clock.after(MINUTE - (clock.now() % MINUTE), check);
    }
    check();
    const stopListening = lifecycle.onForeground(check);
    return () => {
      cancel();
      stopListening();
    };
  }, [clock, lifecycle]);

  return today;
}
