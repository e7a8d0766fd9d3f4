import { StackActions, useNavigation } from '@react-navigation/native';
import type { Campaign, CampaignStatus } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import {
  Banner,
  Button,
  Card,
  Row,
  Text,
  type IconName,
} from '../../../shared/components';
import { useCampaignStatus, type StatusStep } from '../hooks/useCampaignStatus';
import { CampaignStatusChip } from './CampaignStatusChip';

const STEPS: Record<CampaignStatus, [StatusStep, IconName][]> = {
  Draft: [
    ['activate', 'play-outline'],
    ['delete', 'trash-can-outline'],
  ],
  Active: [['close', 'archive-outline']],
  Closed: [['reopen', 'play-outline']],
};

interface StatusCardProps {
  campaign: Campaign;
  onDeleted(): void;
}

export function StatusCard({ campaign, onDeleted }: StatusCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useCampaignStatus(campaign, onDeleted);
  const { id, status } = campaign;

  return (
    <Card>
      <Row isSpread>
        <Row>
          <CampaignStatusChip status={status} />
          <Text variant="detail" isQuiet>
            {t(`campaigns.statusHint.${status}`)}
          </Text>
        </Row>
        <Row>
          {STEPS[status].map(([step, icon]) => (
            <Button
              key={step}
              kind="outline"
              icon={icon}
              label={t(`campaigns.steps.${step}.label`)}
              onPress={() => change.run(step)}
            />
          ))}
          <Button
            kind="outline"
            icon="content-copy"
            label={t('campaigns.duplicate')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('CampaignEditor', { copyOf: id }),
              )
            }
          />
        </Row>
      </Row>
      <Banner tone="danger" message={change.error} />
    </Card>
  );
}
