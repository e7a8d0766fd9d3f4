import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Button, Row, Text } from '../../../../shared/components';
import { Space } from '../../../../theme';
import { ATTEMPT_ICONS } from '../../../attempts';

interface BuildingHeadingProps {
  name: string;
  count: number;
  onNoAccess(): void;
}

export function BuildingHeading({
  name,
  count,
  onNoAccess,
}: BuildingHeadingProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.heading}>
      <View style={styles.words}>
        <Text variant="strong" level={3} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" isQuiet>
          {t('tasks.building.doors', { count })}
        </Text>
      </View>
      <Button
        kind="outline"
        icon={ATTEMPT_ICONS.NoAccess}
        label={t('terms.attemptResult.NoAccess')}
        spokenLabel={t('tasks.building.noAccess', { name })}
        onPress={onNoAccess}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: Space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
