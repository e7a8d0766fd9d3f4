import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import {
  IconButton,
  Pill,
  Row,
  SearchBar,
} from '../../../../shared/components';
import { useEager } from '../../../../shared/hooks';
import { Space } from '../../../../theme';
import type { MyTasks } from '../../hooks/useMyTasks';
import { FilterSheet } from './FilterSheet';

interface ListControlsProps {
  list: MyTasks;
}

/** The search, the way to the filters, and each filter that is on, to be tapped away. */
export function ListControls({ list }: ListControlsProps) {
  const { t } = useTranslation();
  const [isFiltering, setIsFiltering] = useState(false);
  const [typed, setTyped] = useEager(list.search, list.setSearch);
  const [view, setView] = useEager(list.view, list.changeView);
  const campaign = list.campaigns.find(({ id }) => id === view.campaignId);

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchBar
            label={t('tasks.search')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
        <IconButton
          icon="tune-variant"
          label={t('tasks.filter.title')}
          onPress={() => setIsFiltering(true)}
        />
      </View>
      <Row>
        {view.status && (
          <Pill
            isOn
            role="checkbox"
            icon="close"
            label={t(`terms.taskStatus.${view.status}`)}
            onPress={() => setView({ ...view, status: undefined })}
          />
        )}
        {campaign && (
          <Pill
            isOn
            role="checkbox"
            icon="close"
            label={campaign.name}
            onPress={() => setView({ ...view, campaignId: undefined })}
          />
        )}
      </Row>
      {isFiltering && (
        <FilterSheet list={list} onClose={() => setIsFiltering(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    marginRight: -Space.md,
  },
  search: { flex: 1 },
});
