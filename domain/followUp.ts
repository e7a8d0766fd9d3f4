import * as z from 'zod';
import { dateField, idField, noteField } from './fields';
import type { Instant } from './time';

export const FOLLOW_UP_TYPES = ['Call', 'Revisit', 'Install', 'Other'] as const;
export type FollowUpType = (typeof FOLLOW_UP_TYPES)[number];

export const followUpPlanSchema = z.object({
  id: idField,
  type: z.enum(FOLLOW_UP_TYPES),
  dueDate: dateField,
  note: noteField.default(''),
});
export type FollowUpPlan = z.output<typeof followUpPlanSchema>;

/** Another deed or another day. A reworded note is still the same plan. */
export function isReplanned(
  before: FollowUpPlan,
  after: FollowUpPlan,
): boolean {
  return before.type !== after.type || before.dueDate !== after.dueDate;
}

export interface FollowUp extends FollowUpPlan {
  visitId: string;
  taskId: string;
  campaignId: string;
  addressId: string;
  customerId?: string;
  assigneeId: string;
  status: 'Open' | 'Done' | 'Converted';
  erasedAt?: Instant;
}
