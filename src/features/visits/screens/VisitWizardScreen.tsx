import { useTranslation } from 'react-i18next';
import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { doorLine } from '../../../../domain/address';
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
  const { query, isOpen } = useOpenDraft(taskId);

  return (
    <Loaded query={query} screenTitle={t('visits.title')}>
      {({ setting, draft }) => {
        if (isOpen) {
          return setting.lock ? (
            <ReadOnlyDraft address={setting.address} lock={setting.lock} />
          ) : (
            <Wizard setting={setting} />
          );
        }
        return (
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
        );
      }}
    </Loaded>
  );
}
