import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListCell } from '../../../shared/components';
import { usePullToSync } from '../../../shared/hooks';
import { Size, Space } from '../../../theme';
import { AttemptSheet } from '../../attempts';
import { HomeBanner } from '../../sync';
import { LateVisitNotice } from '../components/list/LateVisitNotice';
import { ListControls } from '../components/list/ListControls';
import { NoDoors } from '../components/list/NoDoors';
import { WalkRow } from '../components/list/WalkRow';
import { useDoorActions } from '../hooks/useDoorActions';
import { useMyTasks } from '../hooks/useMyTasks';
import type { WalkLine } from '../walk.utils';

const COUNTS = ['toDo', 'tried', 'visited', 'overdue'] as const;

export function MyTasksScreen() {
  const { t } = useTranslation();
  const refreshControl = usePullToSync();
  const list = useMyTasks();
  const { actions, isSettling, sheetTaskId, closeSheet } = useDoorActions();
  const { today, setOpen } = list;

  const renderLine = useCallback(
    ({ item }: { item: WalkLine }) => (
      <View style={styles.column}>
        <WalkRow
          line={item}
          today={today}
          actions={actions}
          onToggle={setOpen}
        />
      </View>
    ),
    [today, actions, setOpen],
  );

  return (
    <View style={[styles.screen, isSettling && styles.settling]}>
      <FlatList
        data={list.lines}
        renderItem={renderLine}
        CellRendererComponent={ListCell}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={5}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <HomeBanner
              title={t('common.tabs.MyTasks')}
              counts={COUNTS.map(name => ({
                label: t(`tasks.counts.${name}`),
                value: list.counts[name],
              }))}
            />
            <View style={[styles.column, styles.controls]}>
              <LateVisitNotice />
              {list.hasTasks && <ListControls list={list} />}
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={styles.column}>
            <NoDoors list={list} />
          </View>
        }
      />
      {sheetTaskId && (
        <AttemptSheet
          taskId={sheetTaskId}
          onClose={closeSheet}
          onRecorded={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  settling: { pointerEvents: 'none' },
  // The last door can be scrolled clear of a toast.
  content: { paddingBottom: Space.huge * 3 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.list,
    paddingHorizontal: Space.lg,
  },
  controls: { gap: Space.sm, paddingTop: Space.sm },
});
