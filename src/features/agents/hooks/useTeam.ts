import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Member } from '../../../../domain/account';
import { useTranslation } from '../../../i18n/language';
import { fetchMembers } from '../../../services/api/team.api';
import {
  listColleagues,
  type Colleague,
} from '../../../services/database/queries/team.queries';
import { useLiveQuery, useToday, type LiveQuery } from '../../../shared/hooks';
import { selectIsFirstSync } from '../../sync';
import { useServerQuery } from './useServerQuery';

export interface Teammate
  extends Colleague, Partial<Pick<Member, 'login' | 'hasPassword'>> {
  /** In words. */
  lastSync: string;
}

/** Names and tasks come from the device, so they show offline. The server adds the rest. */
export function useTeam(): LiveQuery<Teammate[]> {
  const { t, format } = useTranslation();
  const isFirstSync = useSelector(selectIsFirstSync);
  const colleagues = useLiveQuery(listColleagues, useToday());
  const members = useServerQuery(fetchMembers);

  const team = useMemo(() => {
    const memberOf = new Map(members.data?.map(member => [member.id, member]));
    const unknown = members.isLoading
      ? t('common.loading')
      : t('agents.unknownOffline');
    return colleagues.data?.map(colleague => {
      const member = memberOf.get(colleague.id);
      const none = member ? t('agents.never') : unknown;
      const lastSync = member?.lastSyncAt
        ? format.moment(member.lastSyncAt)
        : none;
      return { ...member, ...colleague, lastSync };
    });
  }, [colleagues.data, members.data, members.isLoading, format, t]);

  return isFirstSync
    ? { ...colleagues, data: undefined, isLoading: true }
    : { ...colleagues, data: team };
}
