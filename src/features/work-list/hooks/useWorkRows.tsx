import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { doorLine } from '../../../../domain/address';
import type { CalendarDate } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { WorkRow } from '../../../services/database/queries/workList.queries';
import {
  CAMPAIGN_ICONS,
  Toggle,
  type Column,
} from '../../../shared/components';
import { isPicked, type useSelection } from '../../../shared/hooks';
import { WorkMarks } from '../components/WorkMarks';

/** How a task is drawn and opened. It stays the same while the planner types, so rows do too. */
export function useWorkRows(
  today: CalendarDate,
  { picked, toggle }: ReturnType<typeof useSelection>,
) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();

  return useMemo(() => {
    const marks = (row: WorkRow) => <WorkMarks row={row} today={today} />;
    const columns: Column<WorkRow>[] = [
      { title: t('workList.address'), weight: 3, render: doorLine },
      {
        title: t('workList.customer'),
        weight: 2,
        render: row => row.customerName,
      },
      {
        title: t('workList.campaign'),
        weight: 3,
        render: row => row.campaignName,
      },
      { title: t('workList.agent'), weight: 2, render: row => row.agentName },
      {
        title: t('workList.dueDate'),
        weight: 1.5,
        render: row => format.date(row.dueDate),
      },
      { title: t('workList.status'), weight: 3.5, render: marks },
    ];
    return {
      columns,
      leading: (row: WorkRow) => (
        <Toggle
          isBare
          label={t('common.selectRow', { name: doorLine(row) })}
          isChecked={isPicked(picked, row.id)}
          onChange={() => toggle(row.id)}
        />
      ),
      card: (row: WorkRow) => ({
        icon: CAMPAIGN_ICONS[row.campaignType],
        title: doorLine(row),
        detail: [row.agentName, format.day(row.dueDate), row.campaignName]
          .filter(Boolean)
          .join(' · '),
        marks: marks(row),
      }),
      onOpen: ({ id }: WorkRow) =>
        navigation.navigate('TaskDetail', { taskId: id }),
    };
  }, [t, format, navigation, today, picked, toggle]);
}
