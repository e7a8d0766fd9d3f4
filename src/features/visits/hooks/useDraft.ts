import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Store } from '@reduxjs/toolkit';
import type { Draft } from '../../../../domain/draft';
import { selectDraft, type WithDraft } from '../draft.selectors';
import { editDraft, type DraftEdit, type DraftThunk } from '../draft.thunks';

export const useDraftSelector = useSelector.withTypes<WithDraft>();
export const useDraftStore = useStore.withTypes<Store<WithDraft>>();
export const useDraftDispatch =
  useDispatch.withTypes<Parameters<DraftThunk>[0]>();

/** Each control watches its own value, so that typing redraws nothing else. */
export function useDraftValue<Key extends keyof Draft>(key: Key): Draft[Key] {
  return useDraftSelector(state => selectDraft(state)[key]);
}

export function useEditDraft(): (change: DraftEdit) => void {
  const dispatch = useDraftDispatch();
  const draftId = useDraftValue('id');
  return change => dispatch(editDraft(draftId, change));
}
