import { useTranslation } from '../../../i18n/language';
import { countOpenFollowUps } from '../../../services/database/queries/followUp.queries';
import { useAccount, useLiveQuery, useToday } from '../../../shared/hooks';
import { HomeBanner } from '../../sync';
import { OpenFollowUps } from '../components/OpenFollowUps';

const COUNTS = ['Today', 'Overdue', 'Upcoming'] as const;

export function FollowUpsScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const counts = useLiveQuery(countOpenFollowUps, user.id, useToday()).data;
  return (
    <OpenFollowUps
      banner={
        <HomeBanner
          title={t('common.tabs.FollowUps')}
          counts={COUNTS.map(name => ({
            label: t(`tasks.group.${name}`),
            value: counts?.[name],
          }))}
        />
      }
    />
  );
}
