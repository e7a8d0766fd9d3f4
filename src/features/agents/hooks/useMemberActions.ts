import { useState } from 'react';
import type { IssuedCode } from '../../../../domain/account';
import { useTranslation } from '../../../i18n/language';
import { changeAccess, issueCode } from '../../../services/api/team.api';
import {
  useAccount,
  useAction,
  useConfirm,
  useToast,
} from '../../../shared/hooks';
import type { Teammate } from './useTeam';

export function useMemberActions({ id, displayName: name }: Teammate) {
  const { t } = useTranslation();
  const { api, sync } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [issued, setIssued] = useState<IssuedCode>();

  const sendCode = useAction(async () => setIssued(await issueCode(api, id)));

  const reportLost = useAction(async () => {
    const isSure = await confirm({
      title: t('agents.lost.title', { name }),
      message: t('agents.lost.message'),
      confirmLabel: t('agents.lost.confirm'),
      kind: 'danger',
    });
    if (isSure) {
      await changeAccess(api, id, 'report-lost');
      toast({ message: t('agents.lost.done') });
    }
  });

  const reactivate = useAction(async () => {
    await changeAccess(api, id, 'reactivate');
    await sync.run();
    toast({ message: t('agents.reactivate.done', { name }) });
  });

  return {
    issued,
    forgetCode: () => setIssued(undefined),
    sendCode,
    reportLost,
    reactivate,
  };
}
