import { useTranslation } from '../../../i18n/language';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoMatchProps {
  onClear(): void;
}

export function NoMatch({ onClear }: NoMatchProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noMatch.title')}
      hint={t('common.noMatch.hint')}
    >
      <Button
        kind="outline"
        label={t('common.noMatch.clear')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
