import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useDevice } from '../../../shared/hooks';
import { noticeFor } from '../notice.utils';

/** Tells an agent what the office has changed, and opens the task on a tap. */
export function useTaskNotices(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, sync, database } = useAccount();
  const { notifications } = useDevice();
  const isAgent = user.role === 'agent';

  useEffect(() => {
    if (isAgent) {
      notifications.requestPermission().catch(console.error);
      return notifications.onPress(
        taskId => taskId && navigation.navigate('TaskDetail', { taskId }),
      );
    }
  }, [isAgent, navigation, notifications]);

  useEffect(() => {
    if (isAgent) {
      return sync.onTaskNews(news => {
        noticeFor(news, database, t)
          .then(notice => notifications.show(notice))
          .catch(console.error);
      });
    }
  }, [isAgent, database, notifications, sync, t]);
}
