import { createCanvas } from './canvas';
import { pick } from './pick';

const WALLS = ['#f1e3c8', '#e9cdb8', '#dfe5df', '#f4efe6', '#d9c7a3'];
const ROOFS = ['#9c4a33', '#4b5058', '#7a3b2e'];
const DOORS = ['#27496d', '#2f5d46', '#7b2d26', '#4a3728'];

export function drawHouse(seed: number): Uint8Array {
  const { box, toPng } = createCanvas(640, 480);
  const left = 120 + (seed % 4) * 14;

  function window(x: number, y: number) {
    box('#ffffff', x, y, 64, 64);
    box('#7fa6c4', x + 5, y + 5, 25, 54);
    box('#8fb4cf', x + 34, y + 5, 25, 54);
    box('#b9b4a8', x - 4, y + 64, 72, 5);
  }

  box('#c5def2', 0, 0, 640, 400);
  box('#4f7a45', 0, 330, 640, 70);
  box('#86ad62', 0, 400, 640, 50);
  box('#a9a9a6', 0, 450, 640, 30);
  box('#8a5a48', left + 260, 60, 28, 70);
  box(pick(WALLS, seed), left, 170, 360, 240);
  for (let row = 0; row < 125; row++) {
    box(pick(ROOFS, seed), left + 180 - row * 1.65, 50 + row, row * 3.3, 1);
  }
  box('#8d8a82', left, 392, 360, 18);
  [36, 148, 260].forEach(x => window(left + x, 195));
  [36, 260].forEach(x => window(left + x, 300));
  box('#ffffff', left + 146, 294, 68, 116);
  box(pick(DOORS, seed), left + 152, 300, 56, 110);
  box('#e0c060', left + 197, 352, 5, 12);
  box('#cfc8ba', left + 146, 410, 68, 40);
  return toPng();
}

/** Where the fibre enters a cellar. */
export function drawWallBox(seed: number): Uint8Array {
  const { box, toPng } = createCanvas(640, 480);
  const left = 170 + (seed % 5) * 20;
  box('#b9b3a8', 0, 0, 640, 480);
  for (let row = 0; row < 11; row++) {
    for (let brick = 0; brick < 8; brick++) {
      const shade = pick(['#d8d2c6', '#d1cabd', '#ddd8cd'], row * brick + seed);
      box(shade, brick * 96 - (row % 2) * 48, row * 40, 92, 36);
    }
  }
  box('#77736c', 0, 436, 640, 44);
  box('#e2711d', left + 40, 290, 14, 146);
  box('#f5f5f5', left + 130, 290, 8, 60);
  box('#f5f5f5', left + 130, 346, 640, 8);
  box('#9a958b', left + 8, 98, 190, 200);
  box('#fafafa', left, 90, 190, 200);
  box('#e3e3e3', left, 240, 190, 3);
  box('#f2c200', left + 20, 112, 44, 36);
  [0, 1, 2].forEach(port => box('#2e8b57', left + 90 + port * 28, 258, 18, 16));
  return toPng();
}

/** Two words of loops, each starting with a tall one. */
export function drawSignature(seed: number): Uint8Array {
  const { box, toPng } = createCanvas(600, 220);
  box('#ffffff', 0, 0, 600, 220);
  for (const [start, letters] of [
    [70, 3],
    [260, 5 + (seed % 3)],
  ] as const) {
    for (let along = 0; along < letters; along += 0.003) {
      const turn = along * 2 * Math.PI;
      const rise =
        55 * Math.exp(-along * 1.5) + 16 + 9 * Math.sin(seed + along * 2.3);
      const y = Math.cos(turn) * rise;
      box(
        '#1f2937',
        start + along * 36 + Math.sin(turn) * 14 - y * 0.35,
        125 + y - along * 3,
        3,
        3,
      );
    }
  }
  return toPng();
}
