import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import { Section } from '../../../shared/components';
import { useMemberActions } from '../hooks/useMemberActions';
import type { Teammate } from '../hooks/useTeam';
import { AccessStep } from './AccessStep';
import { CodeDialog } from './CodeDialog';
import { DeactivateDialog } from './DeactivateDialog';

interface AccessSectionProps {
  person: Teammate;
  team: Teammate[];
}

export function AccessSection({ person, team }: AccessSectionProps) {
  const { t } = useTranslation();
  const { issued, forgetCode, sendCode, reportLost, reactivate } =
    useMemberActions(person);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const peers = team.filter(
    ({ id, role, active }) =>
      active && role === person.role && id !== person.id,
  );
  const isLastPlanner =
    person.role === 'planner' &&
    peers.every(peer => peer.hasPassword === false);

  return (
    <Section title={t('agents.access')}>
      {person.active && (
        <AccessStep
          icon="key-outline"
          label={t('agents.code.action')}
          hint={t('agents.code.hint')}
          error={sendCode.error}
          isBusy={sendCode.isBusy}
          onPress={sendCode.run}
        />
      )}
      <AccessStep
        icon="cellphone-remove"
        label={t('agents.lost.action')}
        hint={t('agents.lost.hint')}
        error={reportLost.error}
        isBusy={reportLost.isBusy}
        onPress={reportLost.run}
      />
      {person.active ? (
        <AccessStep
          icon="account-off-outline"
          label={t('agents.deactivate.action')}
          hint={t(
            isLastPlanner ? 'errors.last_planner' : 'agents.deactivate.hint',
          )}
          isDisabled={isLastPlanner}
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <AccessStep
          icon="account-check-outline"
          label={t('agents.reactivate.action')}
          hint={t('agents.reactivate.hint')}
          error={reactivate.error}
          isBusy={reactivate.isBusy}
          onPress={reactivate.run}
        />
      )}
      {issued && <CodeDialog issued={issued} onClose={forgetCode} />}
      {isDeactivating && (
        <DeactivateDialog
          person={person}
          successors={peers}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </Section>
  );
}
