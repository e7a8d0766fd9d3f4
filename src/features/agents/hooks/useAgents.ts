import { useState } from 'react';
import { foldForSearch, searchWords } from '../../../../domain/search';
import { useTeam, type Teammate } from './useTeam';

export const GROUPS = ['agent', 'planner', 'deactivated'] as const;
export type Group = (typeof GROUPS)[number];

const groupOf = ({ active, role }: Teammate): Group =>
  active ? role : 'deactivated';

export function useAgents() {
  const team = useTeam();
  const [group, setGroup] = useState<Group>('agent');
  const [search, setSearch] = useState('');

  const words = searchWords(search);
  const rows = team.data?.filter(person => {
    const text = foldForSearch(`${person.displayName} ${person.login ?? ''}`);
    return (
      groupOf(person) === group && words.every(word => text.includes(word))
    );
  });
  const sumOf = (share: (person: Teammate) => number) =>
    team.data?.reduce((sum, person) => sum + share(person), 0);

  return {
    list: {
      ...team,
      data: rows && { rows, total: rows.length },
      loadMore() {},
    },
    counts: {
      agents: sumOf(person => Number(groupOf(person) === 'agent')),
      open: sumOf(person => person.open),
      overdue: sumOf(person => person.overdue),
    },
    group,
    setGroup,
    search,
    setSearch,
  };
}
