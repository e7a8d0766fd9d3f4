import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Size, Space } from '../../../theme';
import { useIsDesk } from '../../hooks/useIsDesk';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useRowsInView } from '../../hooks/useRowsInView';
import { LoadFailed } from '../ui/LoadFailed';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { Deferred } from './Deferred';
import { ListCell } from './ListCell';
import { RecordRow, type RowLook } from './RecordRow';
import { Row } from './Row';
import { TableHead } from './TableRow';

/** As many as a phone shows under a list's controls. */
const FIRST_CARDS = 3;

interface RecordListProps<Item> extends RowLook<Item> {
  query: PagedQuery<Item>;
  /** Edge to edge above the list, and scrolls away with it. */
  banner?: ReactNode;
  /** Search, filters and buttons. */
  controls?: ReactNode;
  countLine(total: number): string;
  /** Buttons beside the count line. */
  countActions?: ReactNode;
  empty: ReactElement;
  /** This row is marked, and brought into view. */
  currentId?: string;
}

/** A list with its count line and all its states: loading, empty, failed and full. */
export function RecordList<Item extends { id: string }>({
  query,
  banner,
  controls,
  countLine,
  countActions,
  empty,
  card,
  columns,
  leading,
  currentId,
  onOpen,
}: RecordListProps<Item>) {
  const table = useIsDesk() ? columns : undefined;
  const refreshControl = usePullToSync();
  const { data, error, retry, loadMore } = query;
  const total = data?.total ?? 0;
  const placeholder = data ? empty : <SkeletonRows />;
  const list = useRef<FlatList<Item>>(null);
  const { viewProps, isReached } = useRowsInView(FIRST_CARDS);

  const reveal = useEffectEvent((rowId: string | undefined) => {
    const item = data?.rows.find(({ id }) => id === rowId);
    if (item) {
      list.current?.scrollToItem({ item, viewPosition: 0.5 });
    }
  });
  useEffect(() => reveal(currentId), [currentId]);

  function renderRow({ item, index }: { item: Item; index: number }) {
    return (
      <Deferred isInView={isReached(index)}>
        <View style={styles.column}>
          <RecordRow
            {...{ item, card, leading, onOpen }}
            columns={table}
            isCurrent={item.id === currentId}
          />
        </View>
      </Deferred>
    );
  }

  return (
    <FlatList
      {...viewProps}
      ref={list}
      data={data?.rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      onEndReached={loadMore}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      initialNumToRender={table ? 15 : 8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {banner}
          <View style={[styles.column, styles.controls]}>
            {controls}
            {total > 0 && (
              <Row isSpread>
                <Text variant="label" isQuiet role="status">
                  {countLine(total)}
                </Text>
                <Row>{countActions}</Row>
              </Row>
            )}
          </View>
          {table && total > 0 && (
            <View style={styles.column}>
              <TableHead columns={table} hasLeading={Boolean(leading)} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.column}>
          {error ? <LoadFailed error={error} onRetry={retry} /> : placeholder}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: Space.xxl },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.list,
    paddingHorizontal: Space.lg,
  },
  controls: { gap: Space.sm, paddingTop: Space.md, paddingBottom: Space.sm },
});
