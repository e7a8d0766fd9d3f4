import { PRIORITIES, type Task } from '../../../../domain/task';
import { useTranslation } from '../../../i18n/language';
import { RadioField } from '../../../shared/components';

interface PriorityFieldProps {
  value: Task['priority'] | undefined;
  error?: string;
  onChange(priority: Task['priority']): void;
}

export function PriorityField(props: PriorityFieldProps) {
  const { t } = useTranslation();
  return (
    <RadioField
      {...props}
      isInline
      label={t('workList.priority')}
      options={PRIORITIES.map(value => ({
        value,
        label: t(`terms.priority.${value}`),
      }))}
    />
  );
}
