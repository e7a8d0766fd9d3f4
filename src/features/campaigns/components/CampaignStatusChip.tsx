import type { CampaignStatus } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';
import type { Tone } from '../../../theme';

const TONES: Record<CampaignStatus, Tone> = {
  Draft: 'neutral',
  Active: 'success',
  Closed: 'ended',
};

interface CampaignStatusChipProps {
  status: CampaignStatus;
}

export function CampaignStatusChip({ status }: CampaignStatusChipProps) {
  const { t } = useTranslation();
  return (
    <Chip label={t(`terms.campaignStatus.${status}`)} tone={TONES[status]} />
  );
}
