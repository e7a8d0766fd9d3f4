import { useTranslation } from '../../../i18n/language';
import { findCampaignWithForm } from '../../../services/database/queries/campaign.queries';
import { Loaded } from '../../../shared/components';
import { useLiveQuery, useParams } from '../../../shared/hooks';
import { CampaignForm } from '../components/CampaignForm';

export function CampaignEditorScreen() {
  const { t } = useTranslation();
  const { campaignId, copyOf } = useParams<'CampaignEditor'>();
  const sourceId = campaignId ?? copyOf;
  const query = useLiveQuery(findCampaignWithForm, sourceId);
  const isNew = !campaignId;

  return sourceId ? (
    <Loaded query={query} screenTitle={t('campaigns.edit')}>
      {source => (
        <CampaignForm
          key={`${source.campaign.id} ${isNew}`}
          source={source}
          isNew={isNew}
        />
      )}
    </Loaded>
  ) : (
    <CampaignForm isNew />
  );
}
