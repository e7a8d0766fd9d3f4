import { Failure } from '../failure';

const ALLOWED =
  /^(https:\/\/[^/@]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(?=\/)/;

function toUrl(typed: string): string {
  try {
    return new URL(typed.includes('://') ? typed : `https://${typed}`).href;
  } catch {
    return '';
  }
}

/** The origin in what a user typed. Only loopback may go unencrypted. */
export function toServerAddress(typed: string): string {
  const origin = ALLOWED.exec(toUrl(typed.trim()))?.[0];
  if (!origin) {
    throw new Failure('insecure_server');
  }
  return origin;
}
