import { useTranslation } from '../../../../i18n/language';
import { ActionBar, Button, Text } from '../../../../shared/components';
import type { TaskControls } from '../../hooks/useTaskDetail';

interface AgentActionsProps {
  controls: TaskControls;
}

export function AgentActions({ controls }: AgentActionsProps) {
  const { t } = useTranslation();
  const { canKnock, hasDraft, start, deleteDraft, setOverlay } = controls;

  if (hasDraft && !canKnock) {
    return (
      <ActionBar>
        <Button
          isMain
          kind="outline"
          label={t('tasks.draft.delete')}
          onPress={deleteDraft}
        />
        <Button isMain label={t('tasks.draft.view')} onPress={start} />
      </ActionBar>
    );
  }
  return (
    <>
      {!canKnock && (
        <Text variant="detail" isQuiet>
          {t('errors.do_not_contact')}
        </Text>
      )}
      <ActionBar>
        {canKnock && (
          <Button
            isMain
            kind="outline"
            label={t('attempts.open')}
            onPress={() => setOverlay('attempt')}
          />
        )}
        <Button
          isMain
          isDisabled={!canKnock}
          label={t(hasDraft ? 'tasks.continue.full' : 'tasks.start.full')}
          onPress={start}
        />
      </ActionBar>
    </>
  );
}
