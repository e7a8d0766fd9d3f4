import type { Identity, Member, NewMember } from '../../domain/account';
import { Refusal } from '../../domain/errors';
import { toInstant } from '../../domain/time';
import type { User } from '../../domain/user';
import type { Store } from '../database/store';

export interface UserRow extends Omit<User, 'active'> {
  active: number;
}

export interface MemberRow extends UserRow, Identity {
  passwordHash: string | null;
  lastSyncAt: number | null;
}

export const USER_COLUMNS = `members.id, org_id AS orgId, role, display_name AS displayName, active`;

const MEMBERS = `
  SELECT ${USER_COLUMNS}, short_name AS organisation, login,
    password_hash AS passwordHash, last_sync_at AS lastSyncAt
  FROM members JOIN organisations ON organisations.id = org_id`;

export function toUser(row: UserRow): User {
  const { id, orgId, role, displayName } = row;
  return { id, orgId, role, displayName, active: row.active === 1 };
}

export function toMember(row: MemberRow): Member {
  return {
    ...toUser(row),
    login: row.login,
    hasPassword: row.passwordHash !== null,
    lastSyncAt: row.lastSyncAt === null ? undefined : toInstant(row.lastSyncAt),
  };
}

export function findOrganisationId(store: Store, shortName: string) {
  return store.get<{ id: string }>(
    'SELECT id FROM organisations WHERE short_name = ?',
    shortName,
  )?.id;
}

export function insertOrganisation(
  store: Store,
  { id, shortName, idSeed }: Record<'id' | 'shortName' | 'idSeed', string>,
) {
  store.run(
    'INSERT INTO organisations (id, short_name, id_seed) VALUES (?, ?, ?)',
    id,
    shortName,
    idSeed,
  );
}

export function readIdSeed(store: Store, orgId: string): string {
  const row = store.get<{ seed: string }>(
    'SELECT id_seed AS seed FROM organisations WHERE id = ?',
    orgId,
  );
  if (!row) {
    throw new Refusal('not_found');
  }
  return row.seed;
}

export function findMember(store: Store, orgId: string, id: string) {
  return store.get<MemberRow>(
    `${MEMBERS} WHERE org_id = ? AND members.id = ?`,
    orgId,
    id,
  );
}

export function findMemberByLogin(store: Store, identity: Identity) {
  return store.get<MemberRow>(
    `${MEMBERS} WHERE short_name = ? AND login = ?`,
    identity.organisation,
    identity.login,
  );
}

export function listMembers(store: Store, orgId: string) {
  return store.all<MemberRow>(`${MEMBERS} WHERE org_id = ?`, orgId);
}

/** One who is only invited does not count, since their code may never arrive. */
export function hasOtherActivePlanner(store: Store, { orgId, id }: UserRow) {
  return Boolean(
    store.get(
      `SELECT 1 FROM members WHERE org_id = ? AND id <> ?
       AND role = 'planner' AND active AND password_hash IS NOT NULL`,
      orgId,
      id,
    ),
  );
}

/** False when the login is taken. */
export function insertMember(
  store: Store,
  member: NewMember & Pick<MemberRow, 'id' | 'orgId' | 'passwordHash'>,
): boolean {
  const { changes } = store.run(
    `INSERT INTO members (id, org_id, login, role, display_name, password_hash)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (org_id, login) DO NOTHING`,
    member.id,
    member.orgId,
    member.login,
    member.role,
    member.displayName,
    member.passwordHash,
  );
  return changes === 1;
}

export function updateActive(store: Store, id: string, active: boolean) {
  store.run('UPDATE members SET active = ? WHERE id = ?', Number(active), id);
}

export function updatePassword(store: Store, id: string, hash: string | null) {
  store.run('UPDATE members SET password_hash = ? WHERE id = ?', hash, id);
}

export function updateLastSync(store: Store, id: string, at: number) {
  store.run('UPDATE members SET last_sync_at = ? WHERE id = ?', at, id);
}
