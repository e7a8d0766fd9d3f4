import { useTranslation } from '../../../../i18n/language';
import { ActionBar, Button, Text } from '../../../../shared/components';
import type { TaskControls } from '../../hooks/useTaskDetail';

interface PlannerActionsProps {
  controls: TaskControls;
}

export function PlannerActions({ controls }: PlannerActionsProps) {
  const { t } = useTranslation();
  const needsReview = controls.task.status === 'Submitted';
  return (
    <>
      {needsReview && (
        <Text variant="detail" isQuiet>
          {t('errors.review_first')}
        </Text>
      )}
      <ActionBar>
        <Button
          isMain
          kind="outline"
          label={t('tasks.cancel.action')}
          onPress={controls.cancel}
        />
        <Button
          isMain
          isDisabled={needsReview}
          label={t('tasks.reassign.action')}
          onPress={() => controls.setOverlay('reassign')}
        />
      </ActionBar>
    </>
  );
}
