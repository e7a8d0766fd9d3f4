import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { findVisitDetail } from '../../../services/database/queries/review.queries';
import { Loaded } from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import { Size, Space, Surfaces } from '../../../theme';
import { useOpenVisit } from '../hooks/useOpenVisit';
import type { Review } from '../hooks/useReview';
import { ReviewControls } from './ReviewControls';
import { VisitList } from './VisitList';
import { VisitPane } from './VisitPane';

interface SideBySideProps {
  review: Review;
}

export function SideBySide({ review }: SideBySideProps) {
  const { t } = useTranslation();
  const { openId, place, open, step, moveOn } = useOpenVisit(review);
  const query = useLiveQuery(findVisitDetail, openId);

  return (
    <View style={styles.page}>
      <View style={styles.controls}>
        <ReviewControls review={review} />
      </View>
      <View style={styles.panes}>
        <View style={openId ? styles.beside : styles.alone}>
          <VisitList review={review} currentId={openId} onOpen={open} />
        </View>
        {openId ? (
          <View
            role="region"
            aria-label={t('review.visit')}
            style={styles.visit}
          >
            {/* If the list has the visit, its absence can only be a wait. */}
            <Loaded
              query={{ ...query, isLoading: query.isLoading || place >= 0 }}
            >
              {detail => (
                <VisitPane
                  detail={detail}
                  position={place + 1}
                  total={review.total}
                  onStep={step}
                  onDecided={moveOn}
                />
              )}
            </Loaded>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: Size.list },
  controls: { paddingHorizontal: Space.lg, paddingTop: Space.md },
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: '42%', maxWidth: Size.dialog },
  visit: {
    ...Surfaces.card,
    flex: 1,
    overflow: 'hidden',
    marginVertical: Space.md,
    marginRight: Space.lg,
  },
});
