import { useCallback, useState } from 'react';
import type { AuditEntry } from '../../../../domain/audit';
import { useTranslation } from '../../../i18n/language';
import { fetchAuditPage } from '../../../services/api/team.api';
import { findAuditSubjects } from '../../../services/database/queries/audit.queries';
import type { Api } from '../../../services/services.types';
import { useLiveQuery } from '../../../shared/hooks';
import { useServerQuery } from './useServerQuery';

export function useAuditTrail() {
  const { t, format } = useTranslation();
  // Where each page that was left for an older one ended.
  const [pageEnds, setPageEnds] = useState<number[]>([]);
  const before = pageEnds.at(-1);
  const page = useServerQuery(
    useCallback((api: Api) => fetchAuditPage(api, before), [before]),
  );
  const { entries = [], more } = page.data ?? {};
  const { data: subjects } = useLiveQuery(
    findAuditSubjects,
    entries.flatMap(({ actorId, subjectId }) =>
      actorId ? [actorId, subjectId] : subjectId,
    ),
  );
  const oldest = more ? entries.at(-1) : undefined;

  function nameOf(id: string): string {
    const door = subjects?.erasedDoors.get(id);
    return door
      ? t('privacy.erased.customerAt', { door })
      : (subjects?.names.get(id) ?? '…');
  }

  function describe({ action, actorId, subjectId, keyName, at }: AuditEntry) {
    const actor = actorId ? nameOf(actorId) : t('agents.audit.operator');
    return {
      what: t(`agents.audit.actions.${action}`, {
        name: keyName ?? nameOf(subjectId),
      }),
      whoAndWhen: `${actor} · ${format.moment(at)}`,
    };
  }

  return {
    page,
    describe,
    showNewer: before ? () => setPageEnds(pageEnds.slice(0, -1)) : undefined,
    showOlder:
      oldest && (() => setPageEnds([...new Set([...pageEnds, oldest.id])])),
  };
}
