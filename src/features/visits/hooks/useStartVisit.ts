import { useNavigation } from '@react-navigation/native';
import { startVisit } from '../../../services/drafts/draft.service';
import { useAccount, useDevice } from '../../../shared/hooks';

/** Opens the wizard on the task's draft, starting the task and the draft if need be. */
export function useStartVisit(): (taskId: string) => Promise<void> {
  const account = useAccount();
  const device = useDevice();
  const navigation = useNavigation();
  return async taskId => {
    await startVisit(account, device, taskId);
    navigation.navigate('VisitWizard', { taskId });
  };
}
