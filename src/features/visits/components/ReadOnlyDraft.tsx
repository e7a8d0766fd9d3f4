import { doorLine, type Address } from '../../../../domain/address';
import type { DraftLock } from '../../../../domain/draft';
import { useTranslation } from '../../../i18n/language';
import { ScrollScreen, Text } from '../../../shared/components';
import { DoNotContactBanner } from '../../attempts';
import { DraftContent } from './content/DraftContent';
import { DeleteDraftButton } from './DeleteDraftButton';
import { OfficeDecisionBanner } from './OfficeDecisionBanner';

interface ReadOnlyDraftProps {
  address: Address;
  lock: DraftLock;
}

export function ReadOnlyDraft({ address, lock }: ReadOnlyDraftProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      title={doorLine(address)}
      subtitle={t('visits.readOnly.title')}
      closeLabel={t('visits.close')}
      actions={<DeleteDraftButton />}
    >
      {lock === 'DoNotContact' ? (
        <DoNotContactBanner address={address} />
      ) : (
        <OfficeDecisionBanner reason={lock} />
      )}
      <Text variant="detail" isQuiet>
        {t('visits.readOnly.hint')}
      </Text>
      <DraftContent />
    </ScrollScreen>
  );
}
