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
  const reported = useRef<{ index: number; layout: LayoutRectangle }>(
    undefined,
  );

  function report(layout: LayoutRectangle) {
    if (layout.height > 0) {
      reported.current = { index, layout };
      onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    }
  }

  // Not with `measure`, which in a browser walks up the whole page for each cell.
  const reportMove = useEffectEvent(() => {
    const last = reported.current;
    if (!last || !cell.current?.offsetHeight) {
      return;
    }
    const y = cell.current.offsetTop;
    if (Math.abs(y - last.layout.y) >= 1) {
      report({ ...last.layout, y });
    } else if (index !== last.index) {
      report(last.layout);
    }
  });
  // A row above may have grown. Given a gap between two cells, the list draws all its rows.
  useEffect(() => {
    const frame = requestAnimationFrame(() => reportMove());
    return () => cancelAnimationFrame(frame);
  });

  return (
    <View ref={cell} onLayout={event => report(event.nativeEvent.layout)}>
      {children}
    </View>
  );
}
