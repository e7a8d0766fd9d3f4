import { useNavigation } from '@react-navigation/native';
import { fileTally } from '../../../../domain/visitFlags';
import { useTranslation } from '../../../i18n/language';
import type { VisitDetail } from '../../../services/database/queries/review.queries';
import {
  Banner,
  Button,
  Card,
  Chip,
  Columns,
  Fact,
  Row,
} from '../../../shared/components';
import { useAccount } from '../../../shared/hooks';
import { ReceiptButton } from '../../export';
import { ErasedBanner, VisitContent } from '../../visits';
import { FLAG_WORDS } from '../flagWords';
import { ReviewStateChip } from './ReviewStateChip';

interface VisitReportProps {
  detail: VisitDetail;
}

/** A submitted visit in full: what deserves a look, who made it, and all that it holds. */
export function VisitReport({ detail }: VisitReportProps) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const isPlanner = useAccount().user.role === 'planner';
  const { visit, template, flags, previous, reviewer } = detail;
  const files = fileTally(visit);
  const comment = visit.returnComment ?? previous?.returnComment;

  return (
    <>
      <ErasedBanner erasedAt={visit.erasedAt} />
      {flags
        .filter(flag => isPlanner || flag === 'late')
        .map(flag => (
          <Banner key={flag} tone="warning" {...FLAG_WORDS[flag](detail, t)} />
        ))}
      {comment ? (
        <Banner
          tone="info"
          title={t(
            visit.returnComment ? 'review.returnedWith' : 'review.answerTo',
          )}
          message={comment}
        />
      ) : null}
      <Card>
        <Row isSpread>
          <Row>
            <ReviewStateChip state={visit.review} />
            {files.count > 0 && !flags.includes('filesMissing') && (
              <Chip icon="paperclip" label={t('review.files', files)} />
            )}
          </Row>
          {isPlanner && (
            <Button
              kind="plain"
              label={t('review.openTask')}
              onPress={() =>
                navigation.navigate('TaskDetail', { taskId: visit.taskId })
              }
            />
          )}
        </Row>
        <Columns narrowest={115}>
          {[
            [t('review.agent'), detail.agent?.displayName],
            [t('review.submitted'), format.moment(visit.submittedAt)],
            [t('review.campaign'), detail.campaign?.name],
            [t('review.customer'), detail.customer?.name],
            [
              t('review.reviewed'),
              visit.reviewedAt &&
                t('review.byAt', {
                  name: reviewer?.displayName ?? t('terms.role.planner'),
                  moment: format.moment(visit.reviewedAt),
                }),
            ],
          ].map(
            ([label = '', value]) =>
              value && (
                <Fact key={label} label={label}>
                  {value}
                </Fact>
              ),
          )}
        </Columns>
      </Card>
      <VisitContent visit={visit} template={template} previous={previous} />
      <ReceiptButton visit={visit} />
    </>
  );
}
