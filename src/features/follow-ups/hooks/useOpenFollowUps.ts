import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { doorLine } from '../../../../domain/address';
import { deriveId } from '../../../../domain/ids';
import { useTranslation } from '../../../i18n/language';
import {
  listOpenFollowUps,
  type FollowUpOrder,
  type OpenFollowUp,
} from '../../../services/database/queries/followUp.queries';
import {
  useAccount,
  useAction,
  useConfirm,
  useErrorToast,
  usePagedQuery,
  useToast,
} from '../../../shared/hooks';

export type Settlement = 'done' | 'convert';

/** An agent's own open follow-ups, or for a planner everybody's. */
export function useOpenFollowUps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, outbox } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<FollowUpOrder>('earliest');
  const [openId, setOpenId] = useState<string>();

  const assigneeId = user.role === 'agent' ? user.id : undefined;
  const query = usePagedQuery(listOpenFollowUps, { assigneeId, search, order });

  function openTask(taskId: string) {
    setOpenId(undefined);
    navigation.navigate('TaskDetail', { taskId });
  }

  // Neither can be taken back, and the next follow-up slides under the thumb, so both ask first.
  const settle = useAction(
    async (action: Settlement, followUp: OpenFollowUp) => {
      const { id } = followUp;
      const isConfirmed =
        openId === id ||
        (await confirm({
          title: t(`followUps.${action}.question`),
          message: t(`followUps.${action}.effect`, {
            place: doorLine(followUp),
          }),
          confirmLabel: t(`followUps.${action}.action`),
        }));
      setOpenId(undefined);
      if (isConfirmed) {
        await outbox.commit([{ entity: 'followUp', action, payload: { id } }]);
        const showTask = {
          label: t('followUps.openTask'),
          onPress: () => openTask(deriveId('task', id)),
        };
        toast({
          message: t(`followUps.${action}.result`),
          action: action === 'convert' ? showTask : undefined,
        });
      }
    },
  );
  useErrorToast(settle.error);

  return {
    query,
    search,
    setSearch,
    order,
    setOrder,
    opened: query.data?.rows.find(({ id }) => id === openId),
    setOpenId,
    openTask,
    settle: useLatestCallback(settle.run),
  };
}
