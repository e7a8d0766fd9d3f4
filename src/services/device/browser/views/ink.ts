import { Palette } from '../../../../theme';
import type { Drawing } from '../../views.types';

const PEN_WIDTH = 2.5;
const PIXELS_PER_POINT = 2;

/** The strokes on a canvas. They are drawn smaller when the canvas gets too narrow for them. */
export function createInk(canvas: HTMLCanvasElement) {
  const context = canvas.getContext('2d');
  const strokes: Drawing['strokes'] = [];
  let scale = 1;

  function trace(points: Drawing['strokes'][number]) {
    const [first] = points;
    if (context && first) {
      context.beginPath();
      // A line of no length is not drawn, and a dot should be.
      context.moveTo(first.x - 0.1, first.y);
      points.forEach(({ x, y }) => context.lineTo(x, y));
      context.stroke();
    }
  }

  function extend({ clientX, clientY }: PointerEvent) {
    const { left, top, width, height } = canvas.getBoundingClientRect();
    const within = (at: number, most: number) =>
      Math.min(Math.max(at, PEN_WIDTH), most - PEN_WIDTH) / scale;
    const stroke = strokes.at(-1) ?? [];
    stroke.push({
      x: within(clientX - left, width),
      y: within(clientY - top, height),
    });
    trace(stroke.slice(-2));
  }

  return {
    extend,

    begin(event: PointerEvent) {
      strokes.push([]);
      extend(event);
    },

    fit() {
      const { clientWidth, clientHeight } = canvas;
      if (!context || clientWidth === 0) {
        return;
      }
      const right = strokes
        .flat()
        .reduce((most, { x }) => Math.max(most, x), 0);
      scale = Math.min(1, clientWidth / (right + PEN_WIDTH));
      canvas.width = clientWidth * PIXELS_PER_POINT;
      canvas.height = clientHeight * PIXELS_PER_POINT;
      context.fillStyle = Palette.card;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.scale(scale * PIXELS_PER_POINT, scale * PIXELS_PER_POINT);
      context.strokeStyle = Palette.ink;
      context.lineWidth = PEN_WIDTH / scale;
      context.lineCap = context.lineJoin = 'round';
      strokes.forEach(trace);
    },

    toDrawing: (): Drawing => ({
      imageUri: canvas.toDataURL('image/png'),
      strokes: structuredClone(strokes),
    }),
  };
}
