import { shortId } from '../database/shortId';
import type { Tenant } from '../database/store';

type Receipt = [operationId: string, digest: string];

export function findReceipts(
  { store, orgId }: Tenant,
  ids: string[],
): Receipt[] {
  return store.json(
    `SELECT json_group_array(json_array(value, digest))
     FROM json_each(?) CROSS JOIN receipts ON receipts.id = value AND org = ?`,
    JSON.stringify(ids),
    shortId(orgId),
  );
}

export function insertReceipts(
  { store, orgId }: Tenant,
  receipts: Receipt[],
): void {
  store.run(
    `INSERT INTO receipts (org, id, digest)
     SELECT ?, value ->> 0, value ->> 1 FROM jsonb_each(?)`,
    shortId(orgId),
    JSON.stringify(receipts),
  );
}
