import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  FilterPills,
  IconButton,
  Row,
  SearchBar,
  Sheet,
} from '../../../shared/components';
import { ScopePickers } from '../../../shared/components/ui/ScopePickers';
import { Space } from '../../../theme';
import type { Review } from '../hooks/useReview';
import { FOLLOW_UPS } from '../reviewFilter';
import { ActiveFilters } from './ActiveFilters';

const LISTS = [
  'Pending',
  FOLLOW_UPS,
  'Accepted',
  'Returned',
  'Dismissed',
  'All',
] as const;

interface ReviewControlsProps {
  review: Review;
}

export function ReviewControls({ review }: ReviewControlsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { filter, showsFollowUps, setParams } = review;
  const shown = showsFollowUps ? FOLLOW_UPS : filter.list;

  const lists = (
    <FilterPills
      label={t('review.list')}
      // Only a campaign's progress leads to its results.
      options={(shown === 'Counted' ? [shown, ...LISTS] : LISTS).map(value => ({
        value,
        label: t(`review.lists.${value}`),
      }))}
      value={shown}
      onChange={list => setParams({ list })}
    />
  );

  if (showsFollowUps) {
    return lists;
  }
  return (
    <>
      <Row>
        {lists}
        <View style={styles.narrowing}>
          <View style={styles.search}>
            <SearchBar
              label={t('review.search')}
              value={filter.search ?? ''}
              onChangeText={review.setSearch}
            />
          </View>
          <IconButton
            icon="filter-variant"
            label={t('review.filters')}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </Row>
      <ActiveFilters filter={filter} onChange={setParams} />
      {isSheetOpen && (
        <Sheet title={t('review.filters')} onClose={closeSheet}>
          <ScopePickers scope={filter} onChange={setParams} />
          <Button isMain label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  narrowing: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    gap: Space.sm,
  },
  search: { flex: 1 },
});
