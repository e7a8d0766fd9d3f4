import { memo, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Deferred, ListCell } from '../../../../shared/components';
import {
  useIsDesk,
  usePullToSync,
  useRowsInView,
} from '../../../../shared/hooks';
import { Space } from '../../../../theme';
import { HomeBanner } from '../../../sync';
import { useDoorActions, type DoorActions } from '../../hooks/useDoorActions';
import { useMyTasks } from '../../hooks/useMyTasks';
import { useNextDoor } from '../../hooks/useNextDoor';
import type { WalkLine } from '../../walk.utils';
import { LateVisitNotice } from './LateVisitNotice';
import { ListControls } from './ListControls';
import { NoDoors } from './NoDoors';
import { COLUMN, WalkRow } from './WalkRow';

const COUNTS = ['toDo', 'tried', 'visited', 'overdue'] as const;
/** As many as a phone shows under the banner. */
const FIRST_LINES = 5;

function DoorListView({ onOtherResult }: Pick<DoorActions, 'onOtherResult'>) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const refreshControl = usePullToSync();
  const list = useMyTasks();
  const { viewProps, lastInFull, isReached } = useRowsInView(FIRST_LINES);
  const { listProps, onEnter } = useNextDoor(list.lines, lastInFull);
  const { actions, isSettling } = useDoorActions({
    onEnter,
    onOtherResult,
    foldAwayDuring: list.foldAwayDuring,
  });
  const { today, setOpen } = list;

  const renderLine = useCallback(
    ({ item, index }: { item: WalkLine; index: number }) => (
      <Deferred isInView={isReached(index)}>
        <WalkRow
          line={item}
          today={today}
          isDesk={isDesk}
          actions={actions}
          onToggle={setOpen}
        />
      </Deferred>
    ),
    [today, isDesk, actions, setOpen, isReached],
  );

  return (
    <View style={styles.screen}>
      <FlatList
        {...viewProps}
        {...listProps}
        data={list.lines}
        renderItem={renderLine}
        CellRendererComponent={ListCell}
        initialNumToRender={isDesk ? 15 : 6}
        maxToRenderPerBatch={2}
        windowSize={4}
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
            <View style={styles.controls}>
              <LateVisitNotice />
              {list.hasTasks && <ListControls list={list} />}
            </View>
          </>
        }
        ListEmptyComponent={
          <View style={COLUMN}>
            <NoDoors list={list} />
          </View>
        }
      />
      {isSettling && <View collapsable={false} style={styles.shield} />}
    </View>
  );
}

export const DoorList = memo(DoorListView);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // It takes the second half of a double click, which would select the list's text.
  shield: { ...StyleSheet.absoluteFill, userSelect: 'none' },
  // The last door can be scrolled clear of a toast.
  content: { paddingBottom: Space.huge * 3 },
  controls: { ...COLUMN, gap: Space.sm, paddingTop: Space.sm },
});
