import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import { useIsDesk } from '../../../shared/hooks';
import { OpenFollowUps } from '../../follow-ups';
import { HomeBanner } from '../../sync';
import { ReviewControls } from '../components/ReviewControls';
import { SideBySide } from '../components/SideBySide';
import { VisitList } from '../components/VisitList';
import { useReview } from '../hooks/useReview';

const COUNTS = ['waiting', 'followUps'] as const;

/** A phone on its side is wide enough for two panes, but not tall enough. */
const SIDE_BY_SIDE_HEIGHT = 600;

export function ReviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const review = useReview();
  const { height } = useWindowDimensions();
  const hasRoom = useIsDesk() && height >= SIDE_BY_SIDE_HEIGHT;

  const controls = <ReviewControls review={review} />;
  const banner = (
    <HomeBanner
      title={t('common.tabs.Review')}
      counts={COUNTS.map(name => ({
        label: t(`review.counts.${name}`),
        value: review.counts?.[name],
      }))}
    />
  );

  if (review.showsFollowUps) {
    return <OpenFollowUps banner={banner} controls={controls} />;
  }
  return hasRoom ? (
    <>
      {banner}
      <SideBySide review={review} />
    </>
  ) : (
    <VisitList
      review={review}
      banner={banner}
      controls={controls}
      onOpen={visitId => navigation.navigate('Visit', { visitId })}
    />
  );
}
