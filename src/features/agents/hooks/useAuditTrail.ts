import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '../../../../domain/audit';
import { fetchAuditPage } from '../../../services/api/team.api';
import { findNames } from '../../../services/database/queries/team.queries';
import type { Api } from '../../../services/services.types';
import { useFormat, useLiveQuery } from '../../../shared/hooks';
import { useServerQuery } from './useServerQuery';

export function useAuditTrail() {
  const { t } = useTranslation();
  const format = useFormat();
  // Where each page that was left for an older one ended.
  const [pageEnds, setPageEnds] = useState<number[]>([]);
  const before = pageEnds.at(-1);
  const page = useServerQuery(
    useCallback((api: Api) => fetchAuditPage(api, before), [before]),
  );
  const { entries = [], more } = page.data ?? {};
  const names = useLiveQuery(
    findNames,
    entries.flatMap(({ actorId, subjectId }) =>
      actorId ? [actorId, subjectId] : subjectId,
    ),
  );
  const nameOf = (id: string) => names.data?.get(id) ?? '…';
  const oldest = more ? entries.at(-1) : undefined;

  function describe({ action, actorId, subjectId, at }: AuditEntry) {
    const actor = actorId ? nameOf(actorId) : t('agents.audit.operator');
    return {
      what: t(`agents.audit.actions.${action}`, { name: nameOf(subjectId) }),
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
