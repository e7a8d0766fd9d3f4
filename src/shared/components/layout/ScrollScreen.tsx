import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Size, Space } from '../../../theme';
import { ErrorTargetsContext, useErrorFocus } from '../../hooks/useErrorFocus';
import { useDevice } from '../../hooks/useServices';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** How often the form has been refused. Each rise moves the focus to its first error. */
  refusals?: number;
  hasUnsavedChanges?: boolean;
  isScrollLocked?: boolean;
  /** A new value starts the content afresh, at the top. */
  pageKey?: string;
  /** Above the content, and kept from page to page. */
  lead?: ReactNode;
}

/** A form or a page of details: one centred column that scrolls. */
export function ScrollScreen({
  refusals = 0,
  hasUnsavedChanges,
  isScrollLocked,
  pageKey,
  lead,
  children,
  ...screen
}: ScrollScreenProps) {
  const { PageEvents } = useDevice().views;
  const { targets, scroller, content } = useErrorFocus(refusals);
  const shownKey = useRef(pageKey);
  useLayoutEffect(() => {
    if (pageKey !== shownKey.current) {
      shownKey.current = pageKey;
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [pageKey, scroller]);

  return (
    <Screen {...screen}>
      {PageEvents && hasUnsavedChanges && <PageEvents hasUnsavedChanges />}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEnabled={!isScrollLocked}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          {lead}
          <ErrorTargetsContext key={pageKey} value={targets}>
            {children}
          </ErrorTargetsContext>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: Space.lg,
    width: '100%',
    maxWidth: Size.form,
    padding: Space.lg,
  },
});
