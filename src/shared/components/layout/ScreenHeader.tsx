import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n/language';
import { Palette, Size, Space } from '../../../theme';
import { useGoBack } from '../../hooks/useGoBack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the right end. */
  actions?: ReactNode;
  /** Shows a cross with this name in place of the Back arrow. */
  closeLabel?: string;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  closeLabel,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.content}>
        <IconButton
          icon={closeLabel ? 'close' : 'arrow-left'}
          label={closeLabel ?? t('common.back')}
          onPress={goBack}
        />
        <View style={styles.words}>
          <Text
            variant="title"
            level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="detail"
              isQuiet
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: Palette.card,
    borderBottomColor: Palette.line,
    borderBottomWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: Space.xs,
    width: '100%',
    maxWidth: Size.form,
    minHeight: Size.mainAction,
    padding: Space.xs,
    paddingRight: Space.md,
  },
  words: { flex: 1 },
});
