import { useEffect, useState } from 'react';
import { LIMITS } from '../../../../domain/limits';
import type { DeclaredMedia } from '../../../../domain/media';
import {
  keepPhoto,
  keepPickedFile,
} from '../../../services/drafts/draftFiles.service';
import { Failure } from '../../../services/failure';
import type { Lock } from '../../../services/lock';
import { useAccount, useAction, useDevice } from '../../../shared/hooks';
import { selectAttachmentCount } from '../draft.selectors';
import { useDraftStore, useEditDraft } from './useDraft';

type CameraState = 'closed' | 'granted' | 'refused' | 'unavailable';

/** Adds photos and files to the open draft, as attachments or as the answer to a question. */
export function useAttach(inTurn: Lock, questionId: string | undefined) {
  const account = useAccount();
  const device = useDevice();
  const store = useDraftStore();
  const edit = useEditDraft();
  const action = useAction((work: () => Promise<unknown>) => work());
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const { camera, lifecycle, picker } = device;

  useEffect(() => {
    if (cameraState === 'refused') {
      return lifecycle.onForeground(async () => {
        if (await camera.isAllowed()) {
          setCameraState(state => (state === 'refused' ? 'closed' : state));
        }
      });
    }
  }, [camera, cameraState, lifecycle]);

  function checkRoom() {
    if (selectAttachmentCount(store.getState()) >= LIMITS.attachmentsPerVisit) {
      throw new Failure('too_many_files');
    }
  }

  const add = (keep: () => Promise<DeclaredMedia>) =>
    inTurn(async () => {
      const added = { ...(await keep()), questionId };
      edit(({ attachments }) => ({ attachments: [...attachments, added] }));
    });

  return {
    cameraState,
    isBusy: action.isBusy,
    error: action.error,
    closeCamera: () => setCameraState('closed'),
    openCamera: () =>
      action.run(async () => {
        checkRoom();
        setCameraState(await camera.requestAccess());
      }),
    addPhoto(uri: string) {
      setCameraState('closed');
      void action.run(() => add(() => keepPhoto(account, device, uri)));
    },
    pickFile: () =>
      action.run(async () => {
        checkRoom();
        const file = await picker.pick('attachment');
        if (file) {
          await add(() =>
            keepPickedFile(account, device, file, questionId !== undefined),
          );
        }
      }),
  };
}
