import { useTranslation } from '../../../i18n/language';
import { findRecord } from '../../../services/database/queries/record.queries';
import { Loaded } from '../../../shared/components';
import { useLiveQuery, useParams } from '../../../shared/hooks';
import { TaskForm } from '../components/TaskForm';

export function TaskEditorScreen() {
  const { t } = useTranslation();
  const { taskId } = useParams<'TaskEditor'>();
  const query = useLiveQuery(findRecord<'tasks'>, 'tasks', taskId);
  return taskId ? (
    <Loaded query={query} screenTitle={t('workList.editor.edit')}>
      {task => <TaskForm key={task.id} task={task} />}
    </Loaded>
  ) : (
    <TaskForm />
  );
}
