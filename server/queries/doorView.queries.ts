import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';
import { POSITION_OF } from './record.queries';

/** One record that an agent may see, whole or abridged. */
export type Sight = `${Collection}/${string}${'' | '/abridged'}`;

/** What one agent may see because of one address. */
export interface DoorView {
  sights: Set<Sight>;
  /** When the first of it runs out. */
  expiresAt: number | null;
}

export function findDoorViews(
  { store, orgId }: Tenant,
  addressId: string,
): Map<string, DoorView> {
  const rows = store.all<{
    userId: string;
    sights: string;
    expiresAt: number | null;
  }>(
    `SELECT user_id AS userId, sights, expires_at AS expiresAt FROM door_views
     WHERE address = ${POSITION_OF}`,
    addressId,
    'addresses',
    orgId,
  );
  return new Map(
    rows.map(({ userId, sights, expiresAt }) => [
      userId,
      { sights: new Set(JSON.parse(sights)), expiresAt },
    ]),
  );
}

export function saveDoorView(
  { store, orgId }: Tenant,
  addressId: string,
  userId: string,
  { sights, expiresAt }: DoorView,
): void {
  store.run(
    `INSERT INTO door_views (address, user_id, sights, expires_at)
     VALUES (${POSITION_OF}, ?, ?, ?)
     ON CONFLICT DO UPDATE SET sights = excluded.sights, expires_at = excluded.expires_at`,
    addressId,
    'addresses',
    orgId,
    userId,
    JSON.stringify([...sights]),
    expiresAt,
  );
}

export function deleteDoorView(
  { store, orgId }: Tenant,
  addressId: string,
  userId: string,
): void {
  store.run(
    `DELETE FROM door_views WHERE address = ${POSITION_OF} AND user_id = ?`,
    addressId,
    'addresses',
    orgId,
    userId,
  );
}

export function findExpiredDoors(
  { store, orgId }: Tenant,
  userId: string,
  now: number,
): string[] {
  return store
    .all<{ addressId: string }>(
      `SELECT id AS addressId FROM door_views CROSS JOIN records ON position = address
       WHERE user_id = ? AND org_id = ? AND expires_at <= ?`,
      userId,
      orgId,
      now,
    )
    .map(({ addressId }) => addressId);
}
