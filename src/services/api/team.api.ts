import type { IssuedCode, Member, NewMember } from '../../../domain/account';
import type { AuditPage } from '../../../domain/audit';
import type { Api } from '../services.types';

export type AccessChange = 'deactivate' | 'reactivate' | 'report-lost';

export async function fetchMembers(api: Api): Promise<Member[]> {
  return (await api.get<{ members: Member[] }>('/team')).members;
}

export function invite(api: Api, person: NewMember): Promise<IssuedCode> {
  return api.post('/team', person);
}

export function issueCode(api: Api, userId: string): Promise<IssuedCode> {
  return api.post(`/team/${userId}/code`);
}

export async function changeAccess(
  api: Api,
  userId: string,
  change: AccessChange,
): Promise<void> {
  await api.post(`/team/${userId}/${change}`);
}

export function fetchAuditPage(api: Api, before?: number): Promise<AuditPage> {
  return api.get(before ? `/audit?before=${before}` : '/audit');
}
