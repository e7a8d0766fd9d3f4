import { Pressable, StyleSheet, View } from 'react-native';
import type { AttemptResult } from '../../../../domain/attempt';
import { useTranslation } from '../../../i18n/language';
import { IconTile, Text } from '../../../shared/components';
import { Palette, Space, Surfaces, type Tone } from '../../../theme';
import { ATTEMPT_ICONS } from '../attempt.utils';

const TONES: Record<AttemptResult, Tone> = {
  NoAnswer: 'neutral',
  NoAccess: 'neutral',
  Declined: 'warning',
  DoNotContact: 'danger',
};

interface ResultButtonProps {
  result: AttemptResult;
  onPress(): void;
}

export function ResultButton({ result, onPress }: ResultButtonProps) {
  const { t } = useTranslation();
  const label = t(`terms.attemptResult.${result}`);
  const meaning = t(`attempts.meaning.${result}`);
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={meaning}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <IconTile icon={ATTEMPT_ICONS[result]} tone={TONES[result]} />
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        <Text variant="detail" isQuiet>
          {meaning}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...Surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    padding: Space.sm,
    borderColor: Palette.outline,
  },
  pressed: { backgroundColor: Palette.pressed },
  words: { flex: 1 },
});
