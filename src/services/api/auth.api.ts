import type { LoginRequest, SessionResponse } from '../../../domain/protocol';
import { SECOND } from '../../../domain/time';
import { isRefusal } from '../failure';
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

/** For a session whose access token has run out: it is refused either way, and the refusal says why. */
export async function isReportedLost(client: Client): Promise<boolean> {
  try {
    const { accessToken } = await client.readTokens();
    await send(
      client.link,
      { method: 'GET', path: '/sync/pull' },
      { Authorization: `Bearer ${accessToken}` },
    );
    return false;
  } catch (error) {
    return isRefusal(error, 'device_lost');
  }
}

export async function readServerTime(link: Link): Promise<number> {
  const { serverTime } = await send(link, {
    method: 'GET',
    path: '/health',
    shape: healthAnswer,
  });
  return Date.parse(serverTime);
}
