import { useState } from 'react';
import { doorLine, type Address } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import { deleteDraft } from '../../../services/drafts/draft.service';
import { Button } from '../../../shared/components';
import { useAccount, useAction } from '../../../shared/hooks';
import { AttemptSheet } from '../../attempts';
import { selectIsBlank } from '../draft.selectors';
import { draftSlice } from '../draft.slice';
import { useDraftStore, useDraftValue } from '../hooks/useDraft';
import { useGoHome } from '../hooks/useGoHome';

interface NoVisitButtonProps {
  address: Address;
}

/** The way out when nobody answers or the household declines. A draft with anything in it is kept. */
export function NoVisitButton({ address }: NoVisitButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const store = useDraftStore();
  const taskId = useDraftValue('taskId');
  const goHome = useGoHome();
  const [isOpen, setIsOpen] = useState(false);

  const leave = useAction(async () => {
    setIsOpen(false);
    goHome();
    if (selectIsBlank(store.getState())) {
      await deleteDraft(account, taskId);
      store.dispatch(draftSlice.actions.closed(taskId));
    }
  });

  return (
    <>
      <Button
        isMain
        kind="outline"
        label={t('attempts.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AttemptSheet
          door={{ taskIds: [taskId], place: doorLine(address) }}
          onClose={() => setIsOpen(false)}
          onRecorded={leave.run}
        />
      )}
    </>
  );
}
