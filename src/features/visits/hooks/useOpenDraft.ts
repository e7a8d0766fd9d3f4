import { useLayoutEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { Reader } from '../../../services/database/database.service';
import {
  findDraft,
  findDraftSetting,
} from '../../../services/database/queries/draft.queries';
import { useAccount, useLiveQuery } from '../../../shared/hooks';
import { draftSlice } from '../draft.slice';
import { useDraftDispatch, useDraftSelector } from './useDraft';

/** Brings a task's draft into the store, and keeps up with what the office does to the task. */
export function useOpenDraft(taskId: string) {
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
      dispatch(draftSlice.actions.opened({ draft, form: setting }));
    }
  }, [dispatch, draft, setting]);

  // Start puts the draft there first, so the wizard need not wait for the query.
  const openAt = useDraftSelector(({ draft: { open } }) => {
    const isThisOne = query.isLoading
      ? open?.draft.taskId === taskId
      : open?.draft.id === draft?.id;
    return isThisOne && open && 'task' in open.form ? open.form : undefined;
  });
  return { query, openAt };
}
