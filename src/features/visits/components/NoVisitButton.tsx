import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components';
import { AttemptSheet } from '../../attempts';
import { useDraftValue } from '../hooks/useDraft';
import { useGoHome } from '../hooks/useGoHome';

/** The way out when nobody answers or the household declines. The draft is kept. */
export function NoVisitButton() {
  const { t } = useTranslation();
  const taskId = useDraftValue('taskId');
  const goHome = useGoHome();
  const [isOpen, setIsOpen] = useState(false);

  function handleRecorded() {
    setIsOpen(false);
    goHome();
  }

  return (
    <>
      <Button
        kind="outline"
        icon="door-closed"
        label={t('attempts.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AttemptSheet
          taskId={taskId}
          onClose={() => setIsOpen(false)}
          onRecorded={handleRecorded}
        />
      )}
    </>
  );
}
