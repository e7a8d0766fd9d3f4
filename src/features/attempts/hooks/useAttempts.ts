import type { Attempt } from '../../../../domain/attempt';
import { toInstant } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { errorCodeOf } from '../../../services/failure';
import { useAccount, useDevice, useToast } from '../../../shared/hooks';

export interface AttemptedDoor {
  /** One task, or those of all the units behind one front door. */
  taskIds: string[];
  /** The door, as the agent reads it. */
  place: string;
}

export type Knock = AttemptedDoor &
  Pick<Attempt, 'result' | 'note' | 'comeBackAt'>;

/** Records door attempts, each with an offer to take it back. */
export function useAttempts() {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { clock, random } = useDevice();
  const toast = useToast();

  // The offer outlives the screen that made it, so a failure is told in a toast too.
  async function undo(ids: string[]) {
    try {
      await outbox.commit(
        ids.map(id => ({ entity: 'attempt', action: 'undo', payload: { id } })),
      );
      toast({ message: t('attempts.undone') });
    } catch (error) {
      toast({ message: t(`errors.${errorCodeOf(error)}`) });
    }
  }

  async function record({ taskIds, place, ...fields }: Knock) {
    const at = toInstant(clock.now());
    const attempts = taskIds.map(taskId => ({
      ...fields,
      id: random.uuid(),
      taskId,
      at,
    }));
    await outbox.commit(
      attempts.map(payload => ({
        entity: 'attempt',
        action: 'record',
        payload,
      })),
    );
    toast({
      message: t('attempts.resultAt', {
        result: t(`terms.attemptResult.${fields.result}`),
        place,
      }),
      action: {
        label: t('common.undo'),
        onPress: () => undo(attempts.map(({ id }) => id)),
      },
    });
  }

  return { record, undo };
}
