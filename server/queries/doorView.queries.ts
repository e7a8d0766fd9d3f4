import type { Collection } from '../../domain/records';
import type { Tenant } from '../database/store';
import type { Position } from './record.queries';

/** One record that an agent may see, whole or abridged. */
export type Sight = `${Collection}/${string}${'' | '/abridged'}`;

/** What one agent may see because of one address. */
export interface DoorView {
  sights: Set<Sight>;
  /** When the first of it runs out. */
  expiresAt: number | null;
}

export function findDoorViews(
  { store }: Tenant,
  address: Position,
): Map<string, DoorView> {
  const rows = store.all<{
    userId: string;
    sights: string;
    expiresAt: number | null;
  }>(
    'SELECT user_id AS userId, sights, expires_at AS expiresAt FROM door_views WHERE address = ?',
    address,
  );
  return new Map(
    rows.map(({ userId, sights, expiresAt }) => [
      userId,
      { sights: new Set(sights.split(' ') as Sight[]), expiresAt },
    ]),
  );
}

export function saveDoorView(
  { store }: Tenant,
  address: Position,
  userId: string,
  { sights, expiresAt }: DoorView,
): void {
  store.run(
    `INSERT INTO door_views (address, user_id, sights, expires_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET sights = excluded.sights, expires_at = excluded.expires_at`,
    address,
    userId,
    [...sights].join(' '),
    expiresAt,
  );
}

export function deleteDoorView(
  { store }: Tenant,
  address: Position,
  userId: string,
): void {
  store.run(
    'DELETE FROM door_views WHERE address = ? AND user_id = ?',
    address,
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
