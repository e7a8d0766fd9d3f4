import { CAMPAIGN_TYPES, type CampaignType } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import {
  CAMPAIGN_ICONS,
  Columns,
  ListCard,
  Text,
} from '../../../shared/components';

interface ReadyFormsProps {
  onChoose(type: CampaignType): void;
}

export function ReadyForms({ onChoose }: ReadyFormsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text isQuiet>{t('campaigns.ready.hint')}</Text>
      <Columns>
        {CAMPAIGN_TYPES.map(type => (
          <ListCard
            key={type}
            icon={CAMPAIGN_ICONS[type]}
            title={t(`campaigns.ready.${type}.title`)}
            detail={t(`campaigns.ready.${type}.detail`)}
            onPress={() => onChoose(type)}
          />
        ))}
      </Columns>
    </>
  );
}
