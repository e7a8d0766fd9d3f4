import { useTranslation } from 'react-i18next';
import type { User } from '../../../../domain/user';
import { Field, Row, Toggle } from '../../../shared/components';
import { toggled } from '../../../shared/utils/list.utils';

interface AgentsFieldProps {
  agents: User[];
  value: string[];
  error?: string;
  onChange(agentIds: string[]): void;
}

export function AgentsField({
  agents,
  value,
  error,
  onChange,
}: AgentsFieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      isRequired
      label={t('common.tabs.Agents')}
      hint={agents.length === 0 ? t('workList.noAgents') : undefined}
      error={error && t('handOut.chooseOne')}
    >
      <Row>
        {agents.length > 1 && (
          <Toggle
            label={t('handOut.allAgents')}
            isChecked={value.length === agents.length}
            onChange={isAll =>
              onChange(isAll ? agents.map(({ id }) => id) : [])
            }
          />
        )}
        {agents.map(({ id, displayName }) => (
          <Toggle
            key={id}
            label={displayName}
            isChecked={value.includes(id)}
            onChange={() => onChange(toggled(value, id))}
          />
        ))}
      </Row>
    </Field>
  );
}
