import { useTranslation } from '../../../i18n/language';
import {
  ActionBar,
  Banner,
  Button,
  ReasonDialog,
} from '../../../shared/components';
import type { Verdict } from '../hooks/useVerdict';

interface VerdictBarProps {
  verdict: Verdict;
  isResting?: boolean;
}

export function VerdictBar({ verdict, isResting }: VerdictBarProps) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="danger" message={verdict.error} />
      <ActionBar>
        <Button
          isMain
          kind={verdict.isLate ? 'outline' : 'caution'}
          label={verdict.rejectLabel}
          onPress={verdict.reject}
        />
        <Button
          isMain
          kind="confirm"
          label={t('review.accept')}
          isDisabled={isResting}
          onPress={verdict.accept}
        />
      </ActionBar>
      {verdict.isReturning && (
        <ReasonDialog
          kind="caution"
          title={t('review.returning.title')}
          label={t('review.returning.comment')}
          hint={t('review.returning.hint')}
          confirmLabel={t('review.returning.confirm')}
          onConfirm={verdict.returnWith}
          onClose={verdict.stopReturning}
        />
      )}
    </>
  );
}
