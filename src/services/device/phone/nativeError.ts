import { Failure } from '../../failure';

// As SQLite, Android and iOS each put it.
const DISK_FULL = /disk is full|ENOSPC|NSCocoaErrorDomain:640/;

/** Native modules reject with plain objects and strings as well as errors. */
export function toError(rejection: unknown): Error {
  const { code = '', message = String(rejection) } = Object(rejection) as {
    code?: unknown;
    message?: string;
  };
  return DISK_FULL.test(`${code} ${message}`)
    ? new Failure('disk_full', message)
    : new Error(message);
}
