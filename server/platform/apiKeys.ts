import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Refusal } from '../../domain/errors';
import { toInstant } from '../../domain/time';
import type { Effects, RevocationLog } from '../accounts/revocationLog';
import type { Store } from '../database/store';
import { bearerTokenOf } from '../http/caller';
import type { Parts } from '../parts';
import {
  findApiKey,
  insertApiKey,
  listApiKeys,
  markApiKeyRevoked,
  type ApiKey,
} from '../queries/apiKey.queries';
import { recordAudit } from '../queries/audit.queries';

export interface KeyRevocations {
  apiKey: { keyId: string };
}

interface KeyParts {
  parts: Parts;
  revocations: RevocationLog<KeyRevocations>;
}

export function keyEffects(store: Store): Effects<KeyRevocations> {
  return { apiKey: ({ keyId }) => markApiKeyRevoked(store, keyId) };
}

const hashSecret = (secret: string) => hash('sha256', secret, 'base64');

function findByName(store: Store, orgId: string, name: string) {
  return listApiKeys({ store, orgId }).find(key => key.name === name);
}

/** Returns the secret, of which only a hash is kept. */
export function createApiKey(
  { parts }: Pick<KeyParts, 'parts'>,
  orgId: string,
  name: string,
): string {
  const { store, now } = parts;
  const key = { id: randomUUID(), orgId, name, createdAt: toInstant(now()) };
  const secret = `lintel_${randomBytes(32).toString('hex')}`;
  store.transaction(() => {
    if (findByName(store, orgId, name)) {
      throw new Error(`A key named "${name}" is already in use.`);
    }
    insertApiKey(store, key, hashSecret(secret));
    recordAudit(parts, { orgId }, 'key_created', key.id);
  });
  return secret;
}

export function revokeApiKey(
  { parts, revocations }: KeyParts,
  orgId: string,
  name: string,
): void {
  parts.store.transaction(() => {
    const key = findByName(parts.store, orgId, name);
    if (!key) {
      throw new Error(`No key named "${name}" is in use.`);
    }
    recordAudit(parts, { orgId }, 'key_revoked', key.id);
    revocations.record('apiKey', { keyId: key.id });
  });
}

/** Looked up at each request, so a key that a command revokes stops working at once. */
export function apiKeyOf(request: IncomingMessage, store: Store): ApiKey {
  const key = findApiKey(store, hashSecret(bearerTokenOf(request)));
  if (!key) {
    throw new Refusal('unauthenticated', 'This path takes an API key.');
  }
  return key;
}
