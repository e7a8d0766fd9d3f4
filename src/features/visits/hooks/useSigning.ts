import { useState } from 'react';
import { validSignature } from '../../../../domain/draftSubmission';
import { isSignature } from '../../../../domain/signature';
import { toInstant } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { Drawing } from '../../../services/device/views.types';
import { keepSignature } from '../../../services/drafts/draftFiles.service';
import { errorCodeOf } from '../../../services/failure';
import { useAccount, useDevice, useProvided } from '../../../shared/hooks';
import { selectForm } from '../draft.selectors';
import { TurnsContext } from '../turns';
import { useDraftSelector, useDraftValue, useEditDraft } from './useDraft';

/** Saves the signature after each stroke, so that it outlasts whatever happens to the pad. */
export function useSigning() {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const edit = useEditDraft();
  const inTurn = useProvided(TurnsContext, 'wizard');
  const form = useDraftSelector(selectForm);
  const saved = useDraftValue('signature');
  const signature = validSignature(saved, form);
  const [padKey, setPadKey] = useState(0);
  const [hasInk, setHasInk] = useState(false);
  const [error, setError] = useState<string>();

  function clear() {
    setHasInk(false);
    setPadKey(key => key + 1);
    void inTurn(async () => edit({ signature: undefined }));
  }

  async function save(imageUri: string) {
    edit({
      signature: {
        id: device.random.uuid(),
        at: toInstant(device.clock.now()),
        address: form.addressLine,
        drawing: await keepSignature(account, device, imageUri),
      },
    });
  }

  function addStroke({ imageUri, strokes }: Drawing) {
    setHasInk(true);
    setError(undefined);
    if (isSignature(strokes)) {
      // Without its last stroke, the picture saved before is not what the person signed.
      inTurn(() => save(imageUri)).catch(failure => {
        clear();
        setError(t(`errors.${errorCodeOf(failure)}`));
      });
    }
  }

  const isOutdated = saved !== signature;
  return { signature, isOutdated, hasInk, padKey, error, addStroke, clear };
}
