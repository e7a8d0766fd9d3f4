import { useTranslation } from '../../../i18n/language';
import { findTaskDetail } from '../../../services/database/queries/taskDetail.queries';
import { Loaded } from '../../../shared/components';
import { useLiveQuery, useParams } from '../../../shared/hooks';
import { TaskPage } from '../components/detail/TaskPage';

export function TaskDetailScreen() {
  const { t } = useTranslation();
  const { taskId } = useParams<'TaskDetail'>();
  const query = useLiveQuery(findTaskDetail, taskId);
  return (
    <Loaded query={query} screenTitle={t('tasks.task')}>
      {detail => <TaskPage key={detail.task.id} detail={detail} />}
    </Loaded>
  );
}
