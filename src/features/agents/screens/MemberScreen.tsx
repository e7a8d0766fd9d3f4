import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  Columns,
  Fact,
  Loaded,
  Row,
  ScrollScreen,
  Section,
} from '../../../shared/components';
import { useParams } from '../../../shared/hooks';
import { AccessSection } from '../components/AccessSection';
import { StandingChip } from '../components/StandingChip';
import { useTeam } from '../hooks/useTeam';

export function MemberScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useParams<'Member'>();
  const { data: team = [], ...query } = useTeam();

  function showTasks(status: 'Open' | 'Overdue') {
    navigation.dispatch(
      StackActions.popTo('Home', {
        screen: 'Tasks',
        params: { agentId: userId, status },
      }),
    );
  }

  return (
    <Loaded
      query={{ ...query, data: team.find(({ id }) => id === userId) }}
      screenTitle={t('common.tabs.Agents')}
    >
      {person => (
        <ScrollScreen title={person.displayName}>
          <Section
            title={t(`terms.role.${person.role}`)}
            aside={<StandingChip person={person} />}
          >
            <Columns>
              <Fact label={t('agents.lastSync')}>{person.lastSync}</Fact>
              {person.login && (
                <Fact label={t('session.login')}>{person.login}</Fact>
              )}
            </Columns>
            {person.role === 'agent' && (
              <Row>
                <Button
                  kind="outline"
                  icon="format-list-checks"
                  label={t('agents.openTasks', { count: person.open })}
                  onPress={() => showTasks('Open')}
                />
                {person.overdue > 0 && (
                  <Button
                    kind="outline"
                    icon="clock-alert-outline"
                    label={t('agents.overdueTasks', { count: person.overdue })}
                    onPress={() => showTasks('Overdue')}
                  />
                )}
              </Row>
            )}
          </Section>
          <AccessSection person={person} team={team} />
        </ScrollScreen>
      )}
    </Loaded>
  );
}
