import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Text } from '../../shared/components';
import { ConfirmContext, type Confirmation } from '../../shared/hooks';

interface OpenConfirmation extends Confirmation {
  settle(isConfirmed: boolean): void;
}

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({ children }: ConfirmProviderProps) {
  const { t } = useTranslation();
  const [[open], setQueue] = useState<OpenConfirmation[]>([]);

  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>(settle =>
        setQueue(queue => [...queue, { ...confirmation, settle }]),
      ),
    [],
  );

  function handleAnswer(isConfirmed: boolean) {
    open?.settle(isConfirmed);
    setQueue(queue => queue.filter(waiting => waiting !== open));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          title={open.title}
          onClose={() => handleAnswer(false)}
          actions={
            <>
              <Button
                kind="outline"
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => handleAnswer(false)}
              />
              <Button
                kind={open.kind}
                label={open.confirmLabel}
                onPress={() => handleAnswer(true)}
              />
            </>
          }
        >
          <Text>{open.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
