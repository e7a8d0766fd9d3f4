import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { Corner, Palette, Size } from '../../../../theme';
import type { Drawing, SignaturePadProps } from '../../views.types';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer, img { display: none; }`;

export function SignaturePad({
  label,
  onDrawingChange,
  onStroke,
}: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  const strokes = useRef<Drawing['strokes']>([]);
  const [paper, setPaper] = useState<{ width: number; scale: number }>();

  // A canvas that narrows crops its ink, so it keeps its first width and is scaled to fit.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) {
      const width = paper?.width ?? layout.width;
      setPaper({ width, scale: Math.min(1, layout.width / width) });
    }
  }

  // The page answers in this order: the strokes, then the image.
  function requestDrawing() {
    canvas.current?.getData();
    canvas.current?.readSignature();
  }

  function handleStrokes(json: string) {
    const groups: { points: Drawing['strokes'][number] }[] = JSON.parse(json);
    strokes.current = groups.map(({ points }) =>
      points.map(({ x, y }) => ({ x, y })),
    );
  }

  // The library reports no end for a stroke that the system interrupts.
  function handleTouchCancel() {
    onDrawingChange(false);
    requestDrawing();
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.pad}
      onLayout={handleLayout}
      onTouchStart={() => onDrawingChange(true)}
      onTouchEnd={() => onDrawingChange(false)}
      onTouchCancel={handleTouchCancel}
    >
      {paper && (
        <SignatureCanvas
          ref={canvas}
          nestedScrollEnabled
          backgroundColor={Palette.card}
          penColor={Palette.ink}
          minWidth={1}
          minDistance={2}
          webStyle={CANVAS_ONLY}
          style={{ width: paper.width, transform: [{ scale: paper.scale }] }}
          onEnd={requestDrawing}
          onGetData={handleStrokes}
          onOK={imageUri => onStroke({ imageUri, strokes: strokes.current })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    height: Size.signaturePad,
    overflow: 'hidden',
    backgroundColor: Palette.pressed,
    borderColor: Palette.outline,
    borderWidth: 1,
    borderRadius: Corner.control,
  },
});
