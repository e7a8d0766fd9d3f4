import { doorLine, townLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import {
  findVisitDetail,
  type VisitDetail,
} from '../../../services/database/queries/review.queries';
import { Loaded, ScrollScreen } from '../../../shared/components';
import { useGoBack, useLiveQuery, useParams } from '../../../shared/hooks';
import { VerdictBar } from '../components/VerdictBar';
import { VisitReport } from '../components/VisitReport';
import { useVerdict } from '../hooks/useVerdict';

export function VisitScreen() {
  const { t } = useTranslation();
  const query = useLiveQuery(findVisitDetail, useParams<'Visit'>().visitId);
  return (
    <Loaded query={query} screenTitle={t('review.visit')}>
      {detail => <VisitPage detail={detail} />}
    </Loaded>
  );
}

interface VisitPageProps {
  detail: VisitDetail;
}

function VisitPage({ detail }: VisitPageProps) {
  const verdict = useVerdict(detail, useGoBack());
  return (
    <ScrollScreen
      title={doorLine(detail.address)}
      subtitle={townLine(detail.address)}
      pageKey={detail.id}
      footer={verdict.isDue && <VerdictBar verdict={verdict} />}
    >
      <VisitReport detail={detail} />
    </ScrollScreen>
  );
}
