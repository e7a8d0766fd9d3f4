import type { Campaign } from '../../../../../domain/campaign';
import { useTranslation } from '../../../../i18n/language';
import {
  CAMPAIGN_ICONS,
  Chip,
  Fact,
  Section,
  Text,
} from '../../../../shared/components';

interface CampaignSectionProps {
  campaign: Campaign;
}

export function CampaignSection({
  campaign: { name, type, offer },
}: CampaignSectionProps) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('tasks.campaign')}
      aside={
        <Chip
          icon={CAMPAIGN_ICONS[type]}
          label={t(`terms.campaignType.${type}`)}
        />
      }
    >
      <Text selectable>{name}</Text>
      <Fact label={t('tasks.offer')}>{offer}</Fact>
    </Section>
  );
}
