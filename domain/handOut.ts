import * as z from 'zod';
import type { Address } from './address';
import { dateField, idField } from './fields';
import { deriveId } from './ids';
import type { Intent } from './operations';
import { DAY, toInstant, type CalendarDate } from './time';
import { buildingKey, inWalkOrder } from './walkOrder';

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

export interface AgentPlan {
  agentId: string;
  days: { date: CalendarDate; doors: FreeDoor[] }[];
}

type Building = FreeDoor[];

function buildingsOf(doors: FreeDoor[]): Building[] {
  const buildings = new Map<string, Building>();
  for (const door of inWalkOrder(doors)) {
    const key = buildingKey(door);
    const building = buildings.get(key) ?? [];
    building.push(door);
    buildings.set(key, building);
  }
  return [...buildings.values()];
}

/** Cuts the walk into runs of about the same length: between streets if one ends near enough. */
function share(buildings: Building[], parts: number): Building[][] {
  let total = 0;
  const cuts = [...buildings, []].map((building, place) => {
    const doorsBefore = total;
    total += building.length;
    return {
      place,
      doorsBefore,
      endsStreet: building[0]?.street !== buildings[place - 1]?.[0]?.street,
    };
  });
  const evenShare = total / parts;

  const places = Array.from({ length: parts }, (_, part) => {
    const cost = ({ doorsBefore, endsStreet }: (typeof cuts)[number]) =>
      Math.abs(doorsBefore - part * evenShare) +
      (endsStreet ? 0 : evenShare * STREET_TOLERANCE);
    return cuts.reduce((best, cut) => (cost(cut) <= cost(best) ? cut : best))
      .place;
  });
  return places.map((place, part) => buildings.slice(place, places[part + 1]));
}

/** A building with more doors than a day holds gets a day to itself. */
function schedule(
  buildings: Building[],
  { firstDay, weekdays, doorsPerDay }: HandOutTerms,
): AgentPlan['days'] {
  const days: AgentPlan['days'] = [];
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

export function planHandOut(
  doors: FreeDoor[],
  terms: HandOutTerms,
): AgentPlan[] {
  const shares = share(buildingsOf(doors), terms.agentIds.length);
  return terms.agentIds.map((agentId, index) => ({
    agentId,
    days: schedule(shares[index] ?? [], terms),
  }));
}

/** The ids are derived, so two planners who hand out the same door make one task. */
export function tasksOfPlan(plans: AgentPlan[], campaignId: string): Intent[] {
  return plans.flatMap(({ agentId, days }) =>
    days.flatMap(({ date, doors }) =>
      doors.map(({ id: addressId, customerId, round }): Intent => ({
        entity: 'task',
        action: 'save',
        payload: {
          id: deriveId('task', campaignId, addressId, String(round)),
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
