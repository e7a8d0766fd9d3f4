import { Refusal, type ErrorCode } from '../../domain/errors';

export type FailureCode =
  | 'unreachable'
  | 'insecure_server'
  | 'disk_full'
  | 'newer_database'
  | 'file_missing'
  | 'file_unreadable'
  | 'not_an_image'
  | 'draft_exists'
  | 'no_viewer'
  | 'too_many_files';

/** Something that went wrong on the device. What a rule or the server says no to is a `Refusal`. */
export class Failure extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, detail: string = code) {
    super(detail);
    this.name = 'Failure';
    this.code = code;
  }
}

/** The code under which any error is shown. One that nobody expected is also logged. */
export function errorCodeOf(error: unknown): ErrorCode | FailureCode {
  if (error instanceof Refusal || error instanceof Failure) {
    return error.code;
  }
  console.error(error);
  return 'internal';
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof Refusal && codes.includes(error.code);
}
