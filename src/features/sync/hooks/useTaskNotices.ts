import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useDevice } from '../../../shared/hooks';

/** Asks an agent to allow notifications, and opens the task of a tapped one. */
export function useTaskNotices(): void {
  const navigation = useNavigation();
  const { user } = useAccount();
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
}
