import { drawingOf } from '../../../../domain/signature';
import type { Visit } from '../../../../domain/visit';
import { useTranslation } from '../../../i18n/language';
import { Button, Row } from '../../../shared/components';
import { useAccount, useAction, useErrorToast } from '../../../shared/hooks';
import { toCalendarDate } from '../../../shared/utils/date.utils';

interface ReceiptButtonProps {
  visit: Visit;
}

/** The server makes the receipt, so there is none before the signature has reached it. */
export function ReceiptButton({ visit }: ReceiptButtonProps) {
  const { t, i18n } = useTranslation();
  const { media } = useAccount();
  const label = t('exporting.receipt');
  const open = useAction(() => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const query = `language=${i18n.resolvedLanguage}&timeZone=${encodeURIComponent(timeZone)}`;
    return media.openDocument(`/receipts/${visit.id}?${query}`, {
      name: `${label} ${toCalendarDate(visit.submittedAt)}.pdf`,
      mime: 'application/pdf',
    });
  });
  useErrorToast(open.error);

  return drawingOf(visit)?.uploadState === 'Done' ? (
    <Row>
      <Button
        kind="outline"
        icon="file-certificate-outline"
        label={label}
        isBusy={open.isBusy}
        onPress={open.run}
      />
    </Row>
  ) : null;
}
