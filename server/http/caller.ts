import type { IncomingMessage } from 'node:http';
import { Refusal } from '../../domain/errors';
import type { Caller, Gate } from '../parts';

export function bearerTokenOf(request: IncomingMessage): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new Refusal('unauthenticated');
  }
  return token;
}

export function callerOf(request: IncomingMessage, gate: Gate): Caller {
  return gate.identify(bearerTokenOf(request));
}

export function plannerOf(request: IncomingMessage, gate: Gate): Caller {
  const caller = callerOf(request, gate);
  if (caller.user.role !== 'planner') {
    throw new Refusal('forbidden');
  }
  return caller;
}
