import { randomUUID } from 'node:crypto';
import { v5 } from 'uuid';
import {
  newMemberSchema,
  normaliseOrganisation,
  shortNameField,
  type IssuedCode,
  type Member,
  type NewMember,
} from '../../domain/account';
import { Refusal } from '../../domain/errors';
import { parseOrRefuse } from '../../domain/fields';
import type { User } from '../../domain/user';
import type { Caller } from '../parts';
import { recordAudit, type Actor } from '../queries/audit.queries';
import {
  findMember,
  findOrganisationId,
  hasOtherActivePlanner,
  insertMember,
  insertOrganisation,
  listMembers,
  readIdSeed,
  toMember,
  toUser,
} from '../queries/member.queries';
import { listSessionIds } from '../queries/session.queries';
import type { AccountParts } from './accounts.types';
import { issueCode } from './codes';

/** What planners and the operator do with other people's accounts. */
export function createAccounts(parts: AccountParts) {
  const { store, hasher, revocations, lastSyncs, publishUser } = parts;

  function requireMember({ orgId }: Actor, userId: string) {
    const member = findMember(store, orgId, userId);
    if (!member) {
      throw new Refusal('not_found');
    }
    return member;
  }

  /** The id of the organisation with this short name. */
  function findOrganisation(shortName: string): string | undefined {
    return findOrganisationId(store, normaliseOrganisation(shortName));
  }

  /** Returns the new organisation's id. */
  function createOrganisation(shortName: string): string {
    if (findOrganisation(shortName)) {
      throw new Error(`The organisation "${shortName}" already exists.`);
    }
    const orgId = randomUUID();
    insertOrganisation(store, {
      id: orgId,
      shortName: parseOrRefuse(shortNameField, shortName),
      idSeed: randomUUID(),
    });
    return orgId;
  }

  function enrol(actor: Actor, person: NewMember, passwordHash?: string): User {
    const fields = parseOrRefuse(newMemberSchema, person);
    const member = {
      ...fields,
      // Someone whom a restored backup lacks is invited again, and finds their device's work.
      id: v5(fields.login, readIdSeed(store, actor.orgId)),
      orgId: actor.orgId,
      passwordHash: passwordHash ?? null,
    };
    return store.transaction(() => {
      if (!insertMember(store, member)) {
        throw new Refusal('login_taken');
      }
      const user = toUser(requireMember(actor, member.id));
      publishUser(user);
      recordAudit(parts, actor, 'user_added', user.id);
      return user;
    });
  }

  /** Adds someone who can sign in at once, without an invitation. */
  async function addUser(
    orgId: string,
    person: NewMember & { password: string },
  ): Promise<User> {
    return enrol({ orgId }, person, await hasher.hash(person.password));
  }

  async function sendCode(actor: Actor, userId: string): Promise<IssuedCode> {
    const member = requireMember(actor, userId);
    if (!member.active) {
      throw new Refusal('invalid_input', 'Reactivate this person first.');
    }
    recordAudit(parts, actor, 'code_issued', userId);
    return issueCode(parts, member, 'invitation');
  }

  function list({ orgId }: Actor): Member[] {
    return listMembers(store, orgId).map(row =>
      toMember({
        ...row,
        lastSyncAt: lastSyncs.unsavedOf(row.id) ?? row.lastSyncAt,
      }),
    );
  }

  function deactivate(actor: Actor, userId: string) {
    store.transaction(() => {
      const member = requireMember(actor, userId);
      if (member.role === 'planner' && !hasOtherActivePlanner(store, member)) {
        throw new Refusal('last_planner');
      }
      if (member.active) {
        recordAudit(parts, actor, 'user_deactivated', userId);
        revocations.record('deactivation', { orgId: actor.orgId, userId });
      }
    });
  }

  function reactivate(actor: Actor, userId: string) {
    store.transaction(() => {
      if (!requireMember(actor, userId).active) {
        recordAudit(parts, actor, 'user_reactivated', userId);
        revocations.record('reactivation', { orgId: actor.orgId, userId });
      }
    });
  }

  /** Locks every device of that user, except the one from which the report comes. */
  function reportLost({ user, sessionId }: Caller, userId: string) {
    store.transaction(() => {
      const { id } = requireMember(user, userId);
      recordAudit(parts, user, 'devices_lost', id);
      revocations.record('lostDevices', {
        userId: id,
        sessionIds: listSessionIds(store, id).filter(
          each => each !== sessionId,
        ),
      });
    });
  }

  return {
    findOrganisation,
    createOrganisation,
    enrol,
    addUser,
    sendCode,
    list,
    deactivate,
    reactivate,
    reportLost,
  };
}
