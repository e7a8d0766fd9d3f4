import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
} from 'react';
import { Corner, Palette, Size } from '../../../../theme';
import type { SignaturePadProps } from '../../views.types';
import { createInk } from './ink';

export function SignaturePad({
  label,
  onDrawingChange,
  onStroke,
}: SignaturePadProps) {
  const pad = useRef<HTMLCanvasElement>(null);
  const reportDrawing = useEffectEvent(onDrawingChange);
  const reportStroke = useEffectEvent(onStroke);

  useLayoutEffect(() => {
    const canvas = pad.current;
    if (!canvas) {
      return undefined;
    }
    const ink = createInk(canvas);
    // Only the first finger draws, not the palm that comes down after it.
    let pen: number | undefined;

    canvas.onpointerdown = event => {
      if (pen === undefined && event.button === 0) {
        pen = event.pointerId;
        canvas.setPointerCapture(pen);
        ink.begin(event);
        reportDrawing(true);
      }
    };
    canvas.onpointermove = event => {
      if (event.pointerId === pen) {
        event.getCoalescedEvents().forEach(ink.extend);
      }
    };
    canvas.onpointerup = canvas.onpointercancel = event => {
      if (event.pointerId === pen) {
        pen = undefined;
        reportDrawing(false);
        reportStroke(ink.toDrawing());
      }
    };

    const sizes = new ResizeObserver(ink.fit);
    sizes.observe(canvas);
    return () => sizes.disconnect();
  }, []);

  return <canvas ref={pad} role="img" aria-label={label} style={PAD} />;
}

const PAD: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: Size.signaturePad,
  border: `1px solid ${Palette.outline}`,
  borderRadius: Corner.control,
  cursor: 'crosshair',
  touchAction: 'none',
};
