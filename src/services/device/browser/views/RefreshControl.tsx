import { useRef, useState, type TouchEvent } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type RefreshControlProps,
} from 'react-native';
import { Corner, Palette, Size, Space, Surfaces } from '../../../../theme';

/** How far down a finger must pull. */
const REACH = 96;

const FRAME = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  position: 'relative',
  overflow: 'hidden',
} as const;

/** react-native-web's own does nothing. Like that one, this is handed its scroller as its child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps) {
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);

  function handleStart({ currentTarget, target, touches }: TouchEvent) {
    const scroller = currentTarget.firstElementChild;
    // React also brings the touches on a sheet that was opened from the list.
    const isAtTop =
      scroller?.contains(target as Node) && scroller.scrollTop <= 0;
    startY.current = isAtTop ? touches[0]?.clientY : undefined;
  }

  function handleMove({ touches }: TouchEvent) {
    if (startY.current !== undefined && touches[0]) {
      setPull(
        Math.max(0, Math.min(REACH, touches[0].clientY - startY.current)),
      );
    }
  }

  function handleEnd() {
    setPull(0);
    if (pull === REACH) {
      onRefresh?.();
    }
  }

  const shown = refreshing ? REACH : pull;
  return (
    <div
      style={FRAME}
      onTouchStart={handleStart}
      onTouchMove={handleMove}
      onTouchEnd={handleEnd}
      onTouchCancel={() => setPull(0)}
    >
      {children}
      {shown > 0 && (
        <View
          style={[
            styles.disc,
            { top: (shown * 2) / 3 - Size.touch, opacity: shown / REACH },
          ]}
        >
          <ActivityIndicator aria-hidden color={Palette.brand} />
        </View>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...Surfaces.card,
    position: 'absolute',
    alignSelf: 'center',
    padding: Space.sm,
    borderRadius: Corner.round,
  },
});
