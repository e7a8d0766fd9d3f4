import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../../i18n/language';
import { Palette, Size, Space, Surfaces } from '../../../theme';
import { ErrorTargetsContext, useErrorFocus } from '../../hooks/useErrorFocus';
import { Button } from './Button';
import { Layer } from './Layer';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** The main button. */
  action?: ReactNode;
  /** Of the button before it, if not "Cancel". With `null` there is none. */
  closeLabel?: string | null;
  /** How often the form has been refused. Each rise moves the focus to its first error. */
  refusals?: number;
  children: ReactNode;
  onClose(): void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  action,
  closeLabel,
  refusals = 0,
  children,
  onClose,
}: DialogProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { targets, scroller, content } = useErrorFocus(refusals);
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.dialog,
            { marginTop: top + Space.lg, marginBottom: bottom + Space.lg },
          ]}
        >
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <View ref={content} collapsable={false} style={styles.content}>
              <Text variant="title" level={2}>
                {title}
              </Text>
              <ErrorTargetsContext value={targets}>
                {children}
              </ErrorTargetsContext>
            </View>
          </ScrollView>
          <View style={styles.actions}>
            {closeLabel !== null && (
              <Button
                kind="outline"
                label={closeLabel ?? t('common.cancel')}
                onPress={onClose}
              />
            )}
            {action}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Space.lg,
    backgroundColor: Palette.scrim,
  },
  dialog: {
    ...Surfaces.card,
    flexShrink: 1,
    width: '100%',
    maxWidth: Size.dialog,
  },
  content: { gap: Space.md, padding: Space.xl, paddingBottom: Space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Space.sm,
    padding: Space.xl,
    paddingTop: Space.md,
  },
});
