import { createContext, memo, use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import useLatestCallback from 'use-latest-callback';
import { useTranslation } from '../../../i18n/language';
import { Corner, Palette, Space } from '../../../theme';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Text } from './Text';

const SLIDE = { duration: 150 };

// The library's own background and handle announce themselves as sliders.
function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.ground]} />;
}

function Grip() {
  return <View style={styles.grip} />;
}

export interface SheetProps {
  title: string;
  children: ReactNode;
  onClose(): void;
}

const ContentContext = createContext<ReactNode>(null);

function Content() {
  return use(ContentContext);
}

function FrameView({ title, onClose }: Omit<SheetProps, 'children'>) {
  const { top } = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.fill}
          />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            topInset={top + Space.huge}
            backgroundComponent={Ground}
            handleComponent={Grip}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Content />
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/** It costs more to draw than any content, which therefore passes it by in a context. */
const Frame = memo(FrameView);

export default function PhoneSheet({ title, children, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const close = useLatestCallback(onClose);
  const content = (
    <View style={[styles.content, { paddingBottom: bottom + Space.lg }]}>
      <View style={styles.heading}>
        <Text variant="title" level={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
  return (
    <ContentContext value={content}>
      <Frame title={title} onClose={close} />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: Palette.scrim },
  fill: { flex: 1 },
  ground: {
    backgroundColor: Palette.card,
    borderTopLeftRadius: Space.lg,
    borderTopRightRadius: Space.lg,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: Space.sm,
    borderRadius: Corner.round,
    backgroundColor: Palette.outline,
  },
  content: { gap: Space.md, paddingHorizontal: Space.lg },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
