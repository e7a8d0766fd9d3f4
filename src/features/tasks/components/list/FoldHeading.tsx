import { Pressable, StyleSheet } from 'react-native';
import type { Fold } from '../../../../../domain/doorState';
import { useTranslation } from '../../../../i18n/language';
import { Icon, Text, type IconName } from '../../../../shared/components';
import { useEager } from '../../../../shared/hooks';
import { Corner, Palette, Size, Space } from '../../../../theme';
import type { WalkLine } from '../../walk.utils';

const ICONS: Record<Fold, IconName> = {
  TriedToday: 'history',
  WaitingForOffice: 'office-building-outline',
};

interface FoldHeadingProps {
  line: Extract<WalkLine, { kind: 'fold' }>;
  onToggle(isOpen: boolean): void;
}

export function FoldHeading({ line, onToggle }: FoldHeadingProps) {
  const { t, format } = useTranslation();
  const { fold, count } = line;
  const [isOpen, setOpen] = useEager(line.isOpen, onToggle);
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
    >
      <Icon name={ICONS[fold]} />
      <Text variant="label" style={styles.name}>
        {t(`tasks.fold.${fold}`)}
      </Text>
      <Text variant="label">{format.number(count)}</Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    marginBottom: Space.sm,
    paddingHorizontal: Space.md,
    borderRadius: Corner.card,
    backgroundColor: Palette.line,
  },
  pressed: { opacity: 0.6 },
  name: { flex: 1 },
});
