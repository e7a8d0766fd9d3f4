import { PNG } from 'pngjs';

/** Far above what a pad on the largest screen draws. */
const MOST_PIXELS = 16_000_000;
const HEADER = { width: 16, height: 20, interlace: 28 };
const WITHOUT_ALPHA = 2;

/**
 * A drawing on white, or nothing if it is not a PNG such as the pads make. pdfkit must not decode
 * it: it does so in a callback, where a damaged file's error would end the process.
 */
export function printableImage(file: Buffer): Buffer | undefined {
  try {
    const pixels =
      file.readUInt32BE(HEADER.width) * file.readUInt32BE(HEADER.height);
    return pixels > MOST_PIXELS || file[HEADER.interlace]
      ? undefined
      : PNG.sync.write(PNG.sync.read(file), {
          colorType: WITHOUT_ALPHA,
          filterType: 0,
        });
  } catch {
    return undefined;
  }
}
