import { shortId, type ShortId } from '../database/shortId';
import type { Tenant } from '../database/store';
import type { Sight } from '../sync/sight';
import type { ByPlace, Position } from './record.queries';

/** What one agent may see because of one address. */
export interface DoorView {
  agent: ShortId;
  sights: Sight[];
  /** When the first of it runs out. */
  expiresAt: number | null;
}

export function findDoorViews(
  { store }: Tenant,
  addresses: Position[],
): ByPlace<DoorView[]> {
  return store.json(
    `SELECT json_group_object(key, (
       SELECT json_group_array(
         json_object('agent', agent, 'sights', json(sights), 'expiresAt', expires_at))
       FROM door_views WHERE address = value))
     FROM json_each(?)`,
    JSON.stringify(addresses),
  );
}

export function saveDoorView(
  { store }: Tenant,
  address: Position,
  { agent, sights, expiresAt }: DoorView,
): void {
  store.run(
    `INSERT INTO door_views (address, agent, sights, expires_at) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET sights = excluded.sights, expires_at = excluded.expires_at`,
    address,
    agent,
    JSON.stringify(sights),
    expiresAt,
  );
}

export function deleteDoorView(
  { store }: Tenant,
  address: Position,
  agent: ShortId,
): void {
  store.run(
    'DELETE FROM door_views WHERE address = ? AND agent = ?',
    address,
    agent,
  );
}

export function findExpiredDoors(
  { store, orgId }: Tenant,
  agentId: string,
  now: number,
): string[] {
  return store.column(
    `SELECT id FROM door_views CROSS JOIN records ON position = address
     WHERE agent = ? AND org = ? AND expires_at <= ?`,
    shortId(agentId),
    shortId(orgId),
    now,
  );
}
