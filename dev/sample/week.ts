import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, toInstant } from '../../domain/time';
import { intent, newCampaign, newDoor } from '../../test/support/samples';
import { CANVASS, SURVEY } from './campaigns';
import { sampleDoor } from './doors';
import { FATES, ROUNDS } from './rounds';
import { dayFromToday, sampleVisit, type VisitedDoor } from './visits';

type Fate = (typeof FATES)[keyof typeof FATES];

/** Something that the planner, or one of the agents, sent at some time. */
export interface Deed {
  at: number;
  by: 'planner' | number;
  intents: ReturnType<typeof intent>[];
  /** Uploaded after the one intent, which submits their visit. */
  files?: ReturnType<typeof sampleVisit>['files'];
}

const TIME_PER_DOOR = 12 * MINUTE;
const TIME_TO_REVIEW = 180 * MINUTE;
const RETURN_COMMENT =
  'The house number cannot be seen in the photo. Please take another.';

function deedsAt(
  door: VisitedDoor,
  fate: Fate,
  by: number,
  at: number,
): Deed[] {
  const id = door.taskId;
  const start: Deed = { at, by, intents: [intent('task/start', { id })] };

  function visit(verdict?: string, comment?: string): Deed[] {
    const { submit, submittedAt, files } = sampleVisit(door, at);
    const deeds = [start, { at: submittedAt, by, intents: [submit], files }];
    if (verdict) {
      const intents = [intent(verdict, { id: submit.payload.id, comment })];
      deeds.push({ at: at + TIME_TO_REVIEW, by: 'planner', intents });
    }
    return deeds;
  }

  function knock(): Deed[] {
    const attempt = {
      id: randomUUID(),
      taskId: id,
      result: fate,
      at: toInstant(at),
    };
    return [{ at, by, intents: [intent('attempt/record', attempt)] }];
  }

  const stories: Record<Fate, () => Deed[]> = {
    assigned: () => [],
    inProgress: () => [start],
    submitted: visit,
    accepted: () => visit('visit/accept'),
    returned: () => visit('visit/return', RETURN_COMMENT),
    cancelled: () => [
      { at, by: 'planner', intents: [intent('task/cancel', { id })] },
    ],
    NoAnswer: knock,
    NoAccess: knock,
    Declined: knock,
    DoNotContact: knock,
  };
  return stories[fate]();
}

/** A week of a small team's work up to now, in the order in which it happened. */
export function sampleWeek(agentIds: string[]): Deed[] {
  const now = Date.now();
  const dates = { startDate: dayFromToday(-6), endDate: dayFromToday(45) };
  const canvass = newCampaign({ ...CANVASS.fields, ...dates });
  const survey = newCampaign({ ...SURVEY.fields, ...dates });
  const draft = newCampaign({
    ...CANVASS.fields,
    name: 'Fibre for Biesdorf',
    startDate: dayFromToday(30),
    endDate: dayFromToday(90),
  });
  const planning: Deed = {
    at: now - 6 * DAY,
    by: 'planner',
    intents: [canvass, survey, draft],
  };
  let seed = 0;

  const fieldWork = ROUNDS.flatMap(([agent, day, campaign, street, fates]) => {
    const dueDate = dayFromToday(day);
    // Today's round began long enough ago that none of it lies in the future.
    const beginning = Math.min(
      new Date(`${dueDate}T10:00`).getTime(),
      now - fates.length * TIME_PER_DOOR,
    );
    return [...fates].flatMap((letter, place) => {
      seed += 1;
      const { address, customer } = sampleDoor(campaign, street, place, seed);
      const { intents, ...ids } = newDoor(agentIds[agent], {
        campaign: campaign === SURVEY ? survey : canvass,
        address,
        customer,
        task: {
          dueDate,
          priority: letter === '.' && seed % 19 === 0 ? 'High' : 'Normal',
        },
      });
      planning.intents.push(...intents);
      return deedsAt(
        { ...ids, campaign, customerName: customer.name, seed },
        FATES[letter as keyof typeof FATES],
        agent,
        beginning + place * TIME_PER_DOOR,
      );
    });
  });
  return [planning, ...fieldWork.sort((a, b) => a.at - b.at)];
}
