import { TASK_STATUSES, type TaskStatus } from '../../../../../domain/task';
import { useTranslation } from '../../../../i18n/language';
import {
  Button,
  Field,
  SelectField,
  Sheet,
  Toggle,
} from '../../../../shared/components';
import { useEager } from '../../../../shared/hooks';
import type { MyTasks } from '../../hooks/useMyTasks';

const ALL = 'all';

interface FilterSheetProps {
  list: MyTasks;
  onClose(): void;
}

export function FilterSheet({ list, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { campaigns, shownCount } = list;
  const [view, setView] = useEager(list.view, list.changeView);
  const all = { value: ALL, label: t('common.all') } as const;

  return (
    <Sheet title={t('tasks.filter.title')} onClose={onClose}>
      <SelectField<TaskStatus | typeof ALL>
        label={t('tasks.filter.status')}
        options={[
          all,
          ...TASK_STATUSES.map(value => ({
            value,
            label: t(`terms.taskStatus.${value}`),
          })),
        ]}
        value={view.status ?? ALL}
        onChange={value =>
          setView({ ...view, status: value === ALL ? undefined : value })
        }
      />
      <SelectField
        label={t('tasks.campaign')}
        options={[
          all,
          ...campaigns.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={view.campaignId ?? ALL}
        onChange={value =>
          setView({ ...view, campaignId: value === ALL ? undefined : value })
        }
      />
      <Field
        label={t('tasks.filter.order')}
        hint={t('tasks.filter.bySideHint')}
      >
        <Toggle
          label={t('tasks.filter.bySide')}
          isChecked={view.isBySide ?? false}
          onChange={isBySide => setView({ ...view, isBySide })}
        />
      </Field>
      <Button
        isMain
        label={t('tasks.filter.show', { count: shownCount })}
        onPress={onClose}
      />
    </Sheet>
  );
}
