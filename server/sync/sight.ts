import type { Position } from '../queries/record.queries';

/** How an agent gets a record. These numbers are stored. */
export const FORMS = {
  whole: 0,
  abridged: 1,
  /** A visit, abridged and under the name `visitSummaries`. */
  summary: 2,
  /** A campaign, and each of its templates. */
  withTemplates: 3,
} as const;
export type Form = (typeof FORMS)[keyof typeof FORMS];

/** One record that an agent may see: its position, and then one digit for the form. */
export type Sight = number;

export const toSight = (position: Position, form: Form): Sight =>
  position * 10 + form;

export const positionIn = (sight: Sight): Position => Math.floor(sight / 10);

export const formOf = (sight: Sight) => (sight % 10) as Form;
