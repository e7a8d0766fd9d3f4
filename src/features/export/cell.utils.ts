import { formatISO9075 } from 'date-fns/formatISO9075';
import type { Instant } from '../../../domain/time';
import type { Cell } from '../../shared/utils/csv.utils';

/** In the device's time zone. */
export function momentCell(at: Instant | undefined): Cell {
  return at && { date: formatISO9075(at) };
}
