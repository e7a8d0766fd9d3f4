import { View } from 'react-native';
import { useTranslation } from '../../../i18n/language';
import { Button, FieldError, Row, Text } from '../../../shared/components';
import { useErrorTarget } from '../../../shared/hooks';

interface AddButtonProps {
  label: string;
  count: number;
  limit: number;
  /** What is wrong with the list as a whole. */
  error?: string;
  onPress(): void;
}

export function AddButton({
  label,
  count,
  limit,
  error,
  onPress,
}: AddButtonProps) {
  const { t } = useTranslation();
  const frame = useErrorTarget(Boolean(error));
  const isFull = count >= limit;
  return (
    <View ref={frame} collapsable={false} tabIndex={-1}>
      <Row>
        <Button
          kind="outline"
          icon="plus"
          label={label}
          isDisabled={isFull}
          onPress={onPress}
        />
        {isFull && (
          <Text variant="detail" isQuiet>
            {t('common.invalid.too_many', { limit })}
          </Text>
        )}
        <FieldError message={error} />
      </Row>
    </View>
  );
}
