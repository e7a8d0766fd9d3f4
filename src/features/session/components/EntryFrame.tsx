import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card, Logo, Text } from '../../../shared/components';
import { ErrorTargetsContext, useErrorFocus } from '../../../shared/hooks';
import { Size, Space } from '../../../theme';

interface EntryFrameProps {
  title: string;
  subtitle: string;
  refusals: number;
  children: ReactNode;
}

/** One card in the middle of the screen, under the logo. */
export function EntryFrame({
  title,
  subtitle,
  refusals,
  children,
}: EntryFrameProps) {
  const { targets, scroller, content } = useErrorFocus(refusals);
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.fill}>
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}
        >
          <View ref={content} collapsable={false} style={styles.column}>
            <Card style={styles.card}>
              <View style={styles.heading}>
                <Logo size={56} />
                <Text variant="display" level={1} style={styles.centred}>
                  {title}
                </Text>
                <Text isQuiet style={styles.centred}>
                  {subtitle}
                </Text>
              </View>
              <ErrorTargetsContext value={targets}>
                {children}
              </ErrorTargetsContext>
            </Card>
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'center', padding: Space.lg },
  column: { alignSelf: 'center', width: '100%', maxWidth: Size.dialog },
  card: { gap: Space.lg, padding: Space.xl },
  heading: { alignItems: 'center', gap: Space.sm },
  centred: { textAlign: 'center' },
});
