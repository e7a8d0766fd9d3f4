import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { User } from '../../../../domain/user';
import { useTranslation } from '../../../i18n/language';
import { Field, Row, Toggle } from '../../../shared/components';
import { toggled } from '../../../shared/utils/list.utils';

interface AgentToggleProps extends Pick<User, 'id' | 'displayName'> {
  isChecked: boolean;
  onToggle(id: string): void;
}

/** There may be hundreds, which a change elsewhere in the form leaves alone. */
const AgentToggle = memo(
  ({ id, displayName, isChecked, onToggle }: AgentToggleProps) => (
    <Toggle
      label={displayName}
      isChecked={isChecked}
      onChange={() => onToggle(id)}
    />
  ),
);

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
  const handleToggle = useLatestCallback((id: string) =>
    onChange(toggled(value, id)),
  );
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
          <AgentToggle
            key={id}
            id={id}
            displayName={displayName}
            isChecked={value.includes(id)}
            onToggle={handleToggle}
          />
        ))}
      </Row>
    </Field>
  );
}
