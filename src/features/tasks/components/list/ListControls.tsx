import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  Pill,
  Row,
  SearchBar,
} from '../../../../shared/components';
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
  const { view, campaigns, changeView } = list;
  const campaign = campaigns.find(({ id }) => id === view.campaignId);
  const [typed, setTyped] = useOptimistic(list.search);

  // The letter shows at once, and the list follows.
  function handleTyping(text: string) {
    startTransition(() => {
      setTyped(text);
      list.setSearch(text);
    });
  }

  return (
    <View>
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchBar
            label={t('tasks.search')}
            value={typed}
            onChangeText={handleTyping}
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
            onPress={() => changeView({ status: undefined })}
          />
        )}
        {campaign && (
          <Pill
            isOn
            role="checkbox"
            icon="close"
            label={campaign.name}
            onPress={() => changeView({ campaignId: undefined })}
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
