import { useNavigation } from '@react-navigation/native';
import { doorLine } from '../../../../../domain/address';
import { useTranslation } from '../../../../i18n/language';
import {
  listUntoldLateVisits,
  markLateVisitsTold,
  type LateVisit,
} from '../../../../services/database/queries/lateVisit.queries';
import { Banner, Button } from '../../../../shared/components';
import {
  useAccount,
  useAction,
  useErrorToast,
  useLiveQuery,
} from '../../../../shared/hooks';

/** Tells the agent of visits that the office's decisions overtook, until they have seen it. */
export function LateVisitNotice() {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const { user, database } = useAccount();
  const visits = useLiveQuery(listUntoldLateVisits, user.id).data ?? [];
  const dismiss = useAction(() => database.write(markLateVisitsTold(visits)));
  useErrorToast(dismiss.error);

  function describe({ street, number, unit, submittedAt, late }: LateVisit) {
    const visit =
      street && number
        ? doorLine({ street, number, unit })
        : format.moment(submittedAt);
    return `${visit}: ${t(`tasks.late.${late}`)}`;
  }

  const [first] = visits;
  if (!first) {
    return null;
  }
  const count = visits.length;
  return (
    <Banner
      tone="info"
      title={t('tasks.late.title', { count })}
      message={[...visits.map(describe), t('tasks.late.kept', { count })].join(
        '\n',
      )}
    >
      {count === 1 && (
        <Button
          kind="outline"
          label={t('tasks.viewVisit')}
          onPress={() => navigation.navigate('Visit', { visitId: first.id })}
        />
      )}
      <Button
        kind="outline"
        label={t('tasks.late.dismiss')}
        onPress={dismiss.run}
      />
    </Banner>
  );
}
