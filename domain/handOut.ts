import * as z from 'zod';
import type { Address } from './address';
import { dateField, idField } from './fields';
import { taskIdsIn } from './ids';
import type { Intent } from './operations';
import { DAY, toInstant, type CalendarDate } from './time';
import { isSameStreet } from './walkOrder';

/** How far from an even share a cut may move to keep a street whole. */
const STREET_TOLERANCE = 0.025;

export const handOutSchema = z.object({
  campaignId: idField,
  agentIds: z.array(idField).min(1),
  firstDay: dateField,
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1),
  doorsPerDay: z.int().min(1).max(1000),
});
export type HandOutTerms = z.output<typeof handOutSchema>;

export interface FreeDoor extends Pick<
  Address,
  'id' | 'street' | 'number' | 'postcode' | 'city'
> {
  /** Set where exactly one customer lives. */
  customerId: string | null;
  /** How many tasks the campaign has had at this address. */
  round: number;
}

type OnStreet = Pick<Address, 'street'>;

export interface AgentPlan<Door = OnStreet> {
  agentId: string;
  days: { date: CalendarDate; doors: Door[] }[];
}

type Building<Door> = Door[];

/** Cuts the walk into runs of about the same length: between streets if one ends near enough. */
function share<Door extends OnStreet>(
  buildings: Building<Door>[],
  parts: number,
): Building<Door>[][] {
  let total = 0;
  const doorsBefore = [0, ...buildings.map(({ length }) => (total += length))];
  const evenShare = total / parts;
  const splitsStreet = (place: number) =>
    isSameStreet(
      buildings[place]?.[0]?.street,
      buildings[place - 1]?.[0]?.street,
    );

  let best = 0;
  const places = Array.from({ length: parts }, (_, part) => {
    const excess = (place: number) =>
      (doorsBefore[place] ?? Infinity) - part * evenShare;
    const cost = (place: number) =>
      Math.abs(excess(place)) +
      (splitsStreet(place) ? evenShare * STREET_TOLERANCE : 0);
    for (let place = best; excess(place) <= cost(best); place++) {
      best = cost(place) <= cost(best) ? place : best;
    }
    return best;
  });
  return places.map((place, part) => buildings.slice(place, places[part + 1]));
}

/** A building with more doors than a day holds gets a day to itself. */
function schedule<Door>(
  buildings: Building<Door>[],
  { firstDay, weekdays, doorsPerDay }: HandOutTerms,
) {
  const days: AgentPlan<Door>['days'] = [];
  let moment = Date.parse(firstDay) - DAY;
  for (const building of buildings) {
    const day = days.at(-1);
    if (day && day.doors.length + building.length <= doorsPerDay) {
      day.doors.push(...building);
    } else {
      do {
        moment += DAY;
      } while (!weekdays.includes(new Date(moment).getUTCDay()));
      days.push({ date: toInstant(moment).slice(0, 10), doors: [...building] });
    }
  }
  return days;
}

export function planHandOut<Door extends OnStreet>(
  buildings: Building<Door>[],
  terms: HandOutTerms,
): AgentPlan<Door>[] {
  const shares = share(buildings, terms.agentIds.length);
  return terms.agentIds.map((agentId, index) => ({
    agentId,
    days: schedule(shares[index] ?? [], terms),
  }));
}

export function tasksOfPlan(
  plans: AgentPlan<FreeDoor>[],
  campaignId: string,
): Intent[] {
  const taskIdAt = taskIdsIn(campaignId);
  return plans.flatMap(({ agentId, days }) =>
    days.flatMap(({ date, doors }) =>
      doors.map(({ id: addressId, customerId, round }): Intent => ({
        entity: 'task',
        action: 'save',
        payload: {
          id: taskIdAt(addressId, round),
          campaignId,
          addressId,
          customerId: customerId ?? undefined,
          assigneeId: agentId,
          dueDate: date,
        },
      })),
    ),
  );
}
