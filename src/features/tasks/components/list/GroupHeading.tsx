import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { IconButton, Row, Text } from '../../../../shared/components';
import { useEager } from '../../../../shared/hooks';
import { Palette, Space } from '../../../../theme';
import type { WalkLine } from '../../walk.utils';

interface GroupHeadingProps {
  line: Extract<WalkLine, { kind: 'group' }>;
  onToggle(isOpen: boolean): void;
}

export function GroupHeading({ line, onToggle }: GroupHeadingProps) {
  const { t } = useTranslation();
  const { group, count } = line;
  const [isOpen, setOpen] = useEager(line.isOpen, onToggle);
  const name = t(`tasks.group.${group}`);
  return (
    <View style={styles.heading}>
      <Row style={styles.words}>
        <Text
          variant="title"
          level={2}
          colour={group === 'Overdue' ? Palette.brandText : undefined}
        >
          {name}
        </Text>
        <Text variant="label" isQuiet>
          {t('tasks.count', { count })}
        </Text>
      </Row>
      <IconButton
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={t(isOpen ? 'tasks.hideGroup' : 'tasks.showGroup', { name })}
        onPress={() => setOpen(!isOpen)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -Space.md,
  },
  words: { flex: 1, alignItems: 'baseline', rowGap: 0 },
});
