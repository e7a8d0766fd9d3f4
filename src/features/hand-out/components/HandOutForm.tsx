import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Banner,
  Button,
  ProgressBar,
  ScrollScreen,
  Section,
  SelectField,
  Text,
} from '../../../shared/components';
import { useHandOut } from '../hooks/useHandOut';
import { AgentPlanRow } from './AgentPlanRow';
import { AgentsField } from './AgentsField';
import { DoorChoiceFields } from './DoorChoiceFields';
import { ScheduleFields } from './ScheduleFields';

interface HandOutFormProps {
  onSaved(count: number): void;
}

export function HandOutForm({ onSaved }: HandOutFormProps) {
  const { t } = useTranslation();
  const handOut = useHandOut(onSaved);
  const { terms, errors, campaigns, agents, found, plans, save, changeTerms } =
    handOut;
  const count = found?.doors.length ?? 0;

  return (
    <ScrollScreen
      title={t('handOut.title')}
      refusals={handOut.refusals}
      footer={
        <>
          <Banner tone="danger" message={save.error} />
          {save.isBusy && (
            <ProgressBar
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
              isBusy={save.isBusy || !handOut.isCurrent}
              isDisabled={count === 0}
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
          hint={
            campaigns?.length === 0
              ? t('workList.editor.noCampaigns')
              : undefined
          }
          options={
            campaigns?.map(({ id, name }) => ({ value: id, label: name })) ?? []
          }
          value={terms.campaignId}
          error={errors.campaignId}
          onChange={campaignId => changeTerms({ campaignId })}
        />
        <DoorChoiceFields
          choice={handOut.choice}
          onChange={handOut.changeChoice}
        />
        {found && (
          <Banner
            tone="info"
            title={t('handOut.doorCount', { count })}
            message={[
              found.taken > 0 && t('handOut.taken', { count: found.taken }),
              found.banned > 0 && t('handOut.banned', { count: found.banned }),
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
        {plans && count > 0 ? (
          plans.map(({ agentId, days }) => (
            <AgentPlanRow
              key={agentId}
              name={agents.find(({ id }) => id === agentId)?.displayName}
              days={days}
            />
          ))
        ) : (
          <Text isQuiet>{t('handOut.noPlan')}</Text>
        )}
      </Section>
    </ScrollScreen>
  );
}
