import { useEffect, useEffectEvent, useRef } from 'react';
import {
  View,
  type CellRendererProps,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';

/**
 * A FlatList's cell that keeps the list's measurements true, so that it never draws the wrong
 * rows. A browser reports no cell that only moves, and gives those of a covered screen no size.
 */
export function ListCell<Item>({
  index,
  children,
  onLayout,
}: CellRendererProps<Item>) {
  const cell = useRef<View>(null);
  const measuredAt = useRef(index);

  function report(layout: LayoutRectangle) {
    if (layout.height > 0) {
      onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    }
  }

  const reportMove = useEffectEvent(report);
  useEffect(() => {
    if (measuredAt.current !== index) {
      const frame = requestAnimationFrame(() => {
        measuredAt.current = index;
        // Not `measure`, which in a browser walks up the whole page for each cell.
        const box = cell.current;
        if (box) {
          reportMove({
            x: box.offsetLeft,
            y: box.offsetTop,
            width: box.offsetWidth,
            height: box.offsetHeight,
          });
        }
      });
      return () => cancelAnimationFrame(frame);
    }
  }, [index]);

  return (
    <View ref={cell} onLayout={event => report(event.nativeEvent.layout)}>
      {children}
    </View>
  );
}
