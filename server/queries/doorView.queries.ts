import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';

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
     WHERE address_id = ? AND org_id = ?`,
    addressId,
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
    `INSERT INTO door_views (address_id, org_id, user_id, sights, expires_at)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET sights = excluded.sights, expires_at = excluded.expires_at`,
    addressId,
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
    'DELETE FROM door_views WHERE address_id = ? AND org_id = ? AND user_id = ?',
    addressId,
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
      `SELECT address_id AS addressId FROM door_views
       WHERE user_id = ? AND org_id = ? AND expires_at <= ?`,
      userId,
      orgId,
      now,
    )
    .map(({ addressId }) => addressId);
}
