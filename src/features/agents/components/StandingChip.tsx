import { useTranslation } from '../../../i18n/language';
import { Chip } from '../../../shared/components';
import type { Teammate } from '../hooks/useTeam';

const TONES = {
  active: 'success',
  invited: 'warning',
  deactivated: 'ended',
} as const;

interface StandingChipProps {
  person: Teammate;
}

export function StandingChip({ person }: StandingChipProps) {
  const { t } = useTranslation();
  const whileActive = person.hasPassword === false ? 'invited' : 'active';
  const standing = person.active ? whileActive : 'deactivated';
  return (
    <Chip label={t(`agents.standing.${standing}`)} tone={TONES[standing]} />
  );
}
