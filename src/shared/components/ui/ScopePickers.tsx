import { useTranslation } from '../../../i18n/language';
import {
  listAgents,
  listCampaignChoices,
} from '../../../services/database/queries/choice.queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Columns } from '../layout/Columns';
import { SelectField } from './SelectField';

interface Scope {
  campaignId?: string;
  agentId?: string;
}

interface ScopePickersProps {
  scope: Scope;
  onChange(change: Scope): void;
}

/** Narrows a planner's list to one campaign and one agent. */
export function ScopePickers({ scope, onChange }: ScopePickersProps) {
  const { t } = useTranslation();
  const campaigns = useLiveQuery(listCampaignChoices).data ?? [];
  const agents = useLiveQuery(listAgents).data ?? [];
  const any = { value: '', label: t('common.all') };

  return (
    <Columns narrowest={200}>
      <SelectField
        label={t('workList.campaign')}
        options={[
          any,
          ...campaigns.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={scope.campaignId ?? any.value}
        onChange={id => onChange({ campaignId: id || undefined })}
      />
      <SelectField
        label={t('workList.agent')}
        options={[
          any,
          ...agents.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          })),
        ]}
        value={scope.agentId ?? any.value}
        onChange={id => onChange({ agentId: id || undefined })}
      />
    </Columns>
  );
}
