/** Every way in which Lintel says no: its HTTP status and its words for API callers. */
export const ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  invalid_cursor: [400, 'The cursor is not one that this server gave out.'],
  wrong_credentials: [401, 'The organisation, login or password is wrong.'],
  unauthenticated: [401, 'Sign in to continue.'],
  wrong_code: [401, 'The code is wrong, used or expired.'],
  device_lost: [401, 'This device was reported lost.'],
  wrong_password: [403, 'The current password is wrong.'],
  forbidden: [403, 'Your role may not do this.'],
  not_found: [404, 'There is no such record or path.'],
  operation_id_reused: [409, 'This id was already used for another operation.'],
  id_taken: [409, 'Another record already has this id.'],
  server_restored: [409, 'The server was restored from a backup.'],
  campaign_not_draft: [409, 'Only a draft campaign can be deleted.'],
  campaign_closed: [409, 'A closed campaign takes no new tasks.'],
  address_in_use: [409, 'An address with tasks cannot be deleted.'],
  customer_in_use: [409, 'A customer with tasks cannot be deleted.'],
  customer_fixed: [409, 'The customer is fixed once a visit is submitted.'],
  do_not_contact: [409, 'This address must not be contacted.'],
  undo_expired: [409, 'Only a planner can lift "Do not contact" now.'],
  task_fixed: [409, "A task's campaign and address cannot change."],
  task_ended: [409, 'The task is already accepted or cancelled.'],
  review_first: [409, 'Review the submitted visit before reassigning.'],
  visit_reviewed: [409, 'The visit has already been reviewed.'],
  visit_late: [409, 'A late visit can only be accepted or dismissed.'],
  visit_not_late: [409, 'Only a late visit can be dismissed.'],
  login_taken: [409, 'Someone in the organisation already has this login.'],
  last_planner: [409, 'The last active planner cannot be deactivated.'],
  erased: [410, "This person's data has been erased."],
  too_large: [413, 'The request is too large.'],
  file_too_large: [413, 'A file may be at most 15 MB.'],
  file_type: [415, 'Only PDF files and images are taken.'],
  file_mismatch: [422, 'The file is not the one that the visit declared.'],
  record_incomplete: [422, 'No such record exists, and a new one needs more.'],
  customer_elsewhere: [422, 'The customer belongs to another address.'],
  assignee_unavailable: [422, 'Tasks go to active agents only.'],
  visit_incomplete: [422, 'The visit does not meet the submit conditions.'],
  rate_limited: [429, 'Too many tries. Wait, then try again.'],
  internal: [500, 'The server failed. Try again later.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, detail?: string) {
    const [status, message] = ERRORS[code];
    super(detail ? `${message} ${detail}` : message);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
  }

  toJSON(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

export function orRefusal<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) {
      return error;
    }
    throw error;
  }
}
