import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  Chip,
  EmptyState,
  FilterPills,
  NoMatch,
  RecordList,
  Row,
  SearchBar,
  type Column,
  type ListCardContent,
} from '../../../shared/components';
import { HomeBanner } from '../../sync';
import { InviteDialog } from '../components/InviteDialog';
import { StandingChip } from '../components/StandingChip';
import { GROUPS, useAgents, type Group } from '../hooks/useAgents';
import type { Teammate } from '../hooks/useTeam';

const ICONS = {
  agent: 'account-outline',
  planner: 'account-tie-outline',
} as const;

const renderStanding = (person: Teammate) => <StandingChip person={person} />;

export function AgentsScreen() {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const { list, counts, group, setGroup, search, setSearch } = useAgents();
  const [isInviting, setIsInviting] = useState(false);
  const nobody = group === 'agent' ? 'noAgents' : 'noneDeactivated';

  const columns: Column<Teammate>[] = [
    {
      title: t('agents.name'),
      weight: 3,
      render: person => person.displayName,
    },
    { title: t('session.login'), weight: 3, render: person => person.login },
    {
      title: t('agents.open'),
      weight: 1.3,
      render: person => format.number(person.open),
    },
    {
      title: t('agents.overdue'),
      weight: 1.3,
      render: person => format.number(person.overdue),
    },
    {
      title: t('agents.lastSync'),
      weight: 2,
      render: person => person.lastSync,
    },
    { title: t('agents.status'), weight: 2, render: renderStanding },
  ];

  function renderCard(person: Teammate): ListCardContent {
    const { role, open, overdue } = person;
    return {
      icon: ICONS[role],
      title: person.displayName,
      detail: `${t('agents.lastSync')}: ${person.lastSync}`,
      marks: (
        <>
          {renderStanding(person)}
          {open > 0 && <Chip label={t('agents.openTasks', { count: open })} />}
          {overdue > 0 && (
            <Chip
              tone="danger"
              icon="clock-alert-outline"
              label={t('agents.overdueTasks', { count: overdue })}
            />
          )}
        </>
      ),
    };
  }

  return (
    <>
      <RecordList
        query={list}
        banner={
          <HomeBanner
            title={t('common.tabs.Agents')}
            counts={[
              { label: t('agents.group.agent'), value: counts.agents },
              { label: t('agents.open'), value: counts.open },
              { label: t('agents.overdue'), value: counts.overdue },
            ]}
          />
        }
        controls={
          <>
            <Row>
              <View style={styles.search}>
                <SearchBar
                  label={t('agents.search')}
                  value={search}
                  onChangeText={setSearch}
                />
              </View>
              <Button
                icon="account-plus-outline"
                label={t('agents.invite.action')}
                style={styles.action}
                onPress={() => setIsInviting(true)}
              />
              <Button
                kind="outline"
                icon="history"
                label={t('agents.audit.title')}
                style={styles.action}
                onPress={() => navigation.navigate('AuditTrail')}
              />
            </Row>
            <FilterPills<Group>
              label={t('agents.show')}
              options={GROUPS.map(value => ({
                value,
                label: t(`agents.group.${value}`),
              }))}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        countLine={count => t('agents.people', { count })}
        empty={
          search ? (
            <NoMatch onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t(`agents.${nobody}.title`)}
              hint={t(`agents.${nobody}.hint`)}
            />
          )
        }
        columns={columns}
        card={renderCard}
        onOpen={({ id }) => navigation.navigate('Member', { userId: id })}
      />
      {isInviting && (
        <InviteDialog
          suggestedRole={group === 'planner' ? group : 'agent'}
          onInvited={setGroup}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 240 },
  action: { flexGrow: 1 },
});
