import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import type { CampaignChoice } from '../../../services/database/queries/choice.queries';
import {
  ActionBar,
  Banner,
  Button,
  SaveProgress,
  ScrollScreen,
  Section,
  SelectField,
  Text,
} from '../../../shared/components';
import { useHandOut } from '../hooks/useHandOut';
import { AgentsField } from './AgentsField';
import { DoorChoiceFields } from './DoorChoiceFields';
import { Plan } from './Plan';
import { ScheduleFields } from './ScheduleFields';

interface HandOutFormProps {
  allCampaigns: CampaignChoice[];
  onSaved(count: number): void;
}

export function HandOutForm({ allCampaigns, onSaved }: HandOutFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handOut = useHandOut(allCampaigns, onSaved);
  const { terms, errors, campaigns, campaign, agents, counts, plans } = handOut;
  const { isPlanning, save, changeTerms } = handOut;
  const count = counts?.free ?? 0;

  return (
    <ScrollScreen
      title={t('handOut.title')}
      refusals={handOut.refusals}
      footer={
        <>
          <Banner tone="danger" message={save.error} />
          {save.isBusy && (
            <SaveProgress
              label={t('handOut.saving')}
              fraction={handOut.progress}
            />
          )}
          <ActionBar>
            <Button
              isMain
              kind="confirm"
              label={
                count > 0 ? t('handOut.save', { count }) : t('handOut.nothing')
              }
              isBusy={save.isBusy || !counts || isPlanning}
              isDisabled={count === 0 || isPlanning}
              onPress={save.run}
            />
          </ActionBar>
        </>
      }
    >
      <Section title={t('handOut.doors')}>
        <SelectField
          isRequired
          label={t('workList.campaign')}
          options={campaigns.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={terms.campaignId}
          error={errors.campaignId}
          onChange={campaignId => changeTerms({ campaignId })}
        />
        {campaigns.length === 0 && (
          <Button
            kind="outline"
            icon="plus"
            label={t('campaigns.new')}
            onPress={() => navigation.navigate('CampaignEditor')}
          />
        )}
        <DoorChoiceFields
          choice={handOut.choice}
          onChange={handOut.changeChoice}
        />
        {counts && (
          <Banner
            tone="info"
            title={t('handOut.doorCount', { count })}
            message={[
              counts.taken > 0 && t('handOut.taken', { count: counts.taken }),
              counts.banned > 0 &&
                t('handOut.banned', { count: counts.banned }),
            ]
              .filter(Boolean)
              .join(' ')}
          />
        )}
      </Section>
      <Section title={t('workList.editor.who')}>
        <AgentsField
          agents={agents}
          value={terms.agentIds}
          error={errors.agentIds}
          onChange={agentIds => changeTerms({ agentIds })}
        />
        <ScheduleFields terms={terms} errors={errors} onChange={changeTerms} />
      </Section>
      <Section title={t('handOut.plan')}>
        {plans && campaign && count > 0 ? (
          <Plan plans={plans} campaign={campaign} agents={agents} />
        ) : (
          <Text isQuiet>
            {t(isPlanning ? 'common.loading' : 'handOut.noPlan')}
          </Text>
        )}
      </Section>
    </ScrollScreen>
  );
}
