/* eslint-disable no-bitwise */
import { concatBytes, hexToBytes } from '@noble/hashes/utils';
import { strFromU8, strToU8, zlibSync } from 'fflate';

const PNG_SIGNATURE = hexToBytes('89504e470d0a1a0a');
const EIGHT_BIT_RGB = Uint8Array.of(8, 2, 0, 0, 0);

const uint32 = (value: number) =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

function crc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc;
}

function chunk(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(strToU8(type), ...parts);
  return concatBytes(uint32(body.length - 4), body, uint32(crc32(body)));
}

/** Just enough of a canvas to draw the same PNG in Node, in a browser and on a phone. */
export function createCanvas(width: number, height: number) {
  // Each row starts with its filter byte, which stays 0.
  const stride = 1 + width * 3;
  const rows = new Uint8Array(stride * height);
  const within = (at: number, most: number) =>
    Math.min(Math.max(Math.round(at), 0), most);

  return {
    box(colour: string, left: number, top: number, wide: number, high: number) {
      const rgb = hexToBytes(colour.slice(1));
      const first = within(left, width);
      const line = Uint8Array.from(
        { length: (within(left + wide, width) - first) * 3 },
        (_, at) => rgb[at % 3] ?? 0,
      );
      for (let y = within(top, height); y < within(top + high, height); y++) {
        rows.set(line, y * stride + 1 + first * 3);
      }
    },
    toPng: () =>
      concatBytes(
        PNG_SIGNATURE,
        chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB),
        chunk('IDAT', zlibSync(rows)),
        chunk('IEND'),
      ),
  };
}

export function toDataUri(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(strFromU8(png, true))}`;
}
