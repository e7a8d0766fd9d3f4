import type { LoginRequest, SessionResponse } from '../../../domain/protocol';
import { SECOND } from '../../../domain/time';
import { healthAnswer, sessionAnswer } from './answers';
import type { Client } from './client';
import { send, type Link } from './http';

/** A sign-out does not depend on the answer, so it does not wait long for one. */
const LOG_OUT_TIME_LIMIT = 3 * SECOND;

export function logIn(
  link: Link,
  request: LoginRequest,
): Promise<SessionResponse> {
  return send(link, {
    method: 'POST',
    path: '/auth/login',
    body: JSON.stringify(request),
    shape: sessionAnswer,
  });
}

export async function logOut(client: Client): Promise<void> {
  await client.call({
    method: 'POST',
    path: '/auth/logout',
    timeLimitMs: LOG_OUT_TIME_LIMIT,
  });
}

export async function readServerTime(link: Link): Promise<number> {
  const { serverTime } = await send(link, {
    method: 'GET',
    path: '/health',
    shape: healthAnswer,
  });
  return Date.parse(serverTime);
}
