import { hash } from 'node:crypto';
import { canonicalJson } from '../../domain/canonicalJson';
import { Refusal } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { Operation } from '../../domain/protocol';
import type { User } from '../../domain/user';
import type { Tenant } from '../database/store';
import { findReceipts, insertReceipts } from '../queries/receipt.queries';

export type Receipts = ReturnType<typeof openReceipts>;

/** A receipt holds this in place of the operation, so it keeps no household's data. */
export function digestOf({ entity, action, payload }: Operation, user: User) {
  const text = canonicalJson(payload);
  if (Buffer.byteLength(text) > LIMITS.operationBytes) {
    throw new Refusal('too_large');
  }
  return hash('sha256', `${user.id} ${entity} ${action} ${text}`, 'base64url');
}

/** The receipts of these operations, for the length of one transaction. */
export function openReceipts(tenant: Tenant, operations: { id: string }[]) {
  const stored = new Map(
    findReceipts(
      tenant,
      operations.map(({ id }) => id),
    ),
  );
  const issued = new Map<string, string>();

  return {
    has(id: string, digest: string): boolean {
      const receipt = stored.get(id) ?? issued.get(id);
      if (receipt && receipt !== digest) {
        throw new Refusal('operation_id_reused');
      }
      return Boolean(receipt);
    },
    issue: (id: string, digest: string) => issued.set(id, digest),
    store: () => insertReceipts(tenant, [...issued]),
  };
}
