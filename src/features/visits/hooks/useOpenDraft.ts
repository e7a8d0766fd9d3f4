import { useLayoutEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { Draft } from '../../../../domain/draft';
import type { Reader } from '../../../services/database/database.service';
import {
  findDraft,
  findDraftSetting,
  type DraftSetting,
} from '../../../services/database/queries/draft.queries';
import {
  useAccount,
  useLiveQuery,
  type LiveQuery,
} from '../../../shared/hooks';
import { draftSlice } from '../draft.slice';
import { useDraftDispatch, useDraftSelector } from './useDraft';

/** Brings a task's draft into the store, and keeps up with what the office does to the task. */
export function useOpenDraft(taskId: string): {
  query: LiveQuery<{ setting: DraftSetting; draft?: Draft } | undefined>;
  isOpen: boolean;
} {
  const { database, user } = useAccount();
  const dispatch = useDraftDispatch();

  async function load(reader: Reader, _key: unknown) {
    // Read past the watching reader, or every saved keystroke would run this again.
    const draft = await findDraft(database, taskId);
    const setting = await findDraftSetting(
      reader,
      user.id,
      draft ?? { taskId },
    );
    return setting && { setting, draft };
  }
  // Another wizard may have used the store while this one was covered.
  const query = useLiveQuery(load, [taskId, useIsFocused()]);
  const { draft, setting } = query.data ?? {};

  useLayoutEffect(() => {
    if (draft && setting) {
      const { template, addressLine, customer } = setting;
      const form = { template, addressLine, customer };
      dispatch(draftSlice.actions.opened({ draft, form }));
    }
  }, [dispatch, draft, setting]);

  const openId = useDraftSelector(state => state.draft.open?.draft.id);
  return { query, isOpen: draft !== undefined && draft.id === openId };
}
