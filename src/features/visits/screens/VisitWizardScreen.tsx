import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { doorLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  EmptyState,
  Loaded,
  ScrollScreen,
} from '../../../shared/components';
import { useParams } from '../../../shared/hooks';
import { ReadOnlyDraft } from '../components/ReadOnlyDraft';
import { Wizard } from '../components/Wizard';
import { useOpenDraft } from '../hooks/useOpenDraft';

export function VisitWizardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { taskId } = useParams<'VisitWizard'>();
  const { query, openAt } = useOpenDraft(taskId);

  if (openAt) {
    return openAt.lock ? (
      <ReadOnlyDraft address={openAt.address} lock={openAt.lock} />
    ) : (
      <Wizard setting={openAt} />
    );
  }
  return (
    <Loaded query={query} screenTitle={t('visits.title')}>
      {({ setting, draft }) => (
        <ScrollScreen title={doorLine(setting.address)}>
          {isFocused && !draft && (
            <EmptyState
              icon="clipboard-text-off-outline"
              title={t('visits.noDraft.title')}
              hint={t('visits.noDraft.hint')}
            >
              <Button
                label={t('visits.noDraft.action')}
                onPress={() =>
                  navigation.dispatch(
                    StackActions.popTo('TaskDetail', { taskId }),
                  )
                }
              />
            </EmptyState>
          )}
        </ScrollScreen>
      )}
    </Loaded>
  );
}
