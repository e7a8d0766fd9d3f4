import { useCallback, useState, type ReactNode } from 'react';
import { Button, Dialog, Text } from '../../shared/components';
import { ConfirmContext, type Confirmation } from '../../shared/hooks';

interface OpenConfirmation extends Confirmation {
  settle(isConfirmed: boolean): void;
}

interface ConfirmProviderProps {
  children: ReactNode;
}

export function ConfirmProvider({ children }: ConfirmProviderProps) {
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
          closeLabel={open.cancelLabel}
          action={
            <Button
              kind={open.kind}
              label={open.confirmLabel}
              onPress={() => handleAnswer(true)}
            />
          }
        >
          <Text>{open.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
