import { PHOTO } from '../../../../domain/limits';
import { Palette } from '../../../theme';
import type { Camera } from '../files.types';
import { reportUnreadable, type LooseFiles } from './looseFiles';
import { isNamed } from './privateDisk';

export function startStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1440 },
  });
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** Decoding applies the rotation tag, and a canvas carries no metadata over. */
export async function toJpeg(
  source: ImageBitmapSource,
  quality: number,
): Promise<Blob> {
  const image = await createImageBitmap(source).catch(reportUnreadable);
  const scale = Math.min(
    1,
    PHOTO.longestSide / Math.max(image.width, image.height),
  );
  const fit = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(fit(image.width), fit(image.height));
  const context = canvas.getContext('2d') ?? reportUnreadable();
  // JPEG would turn what is transparent black.
  context.fillStyle = Palette.card;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

export function createCamera(looseFiles: LooseFiles): Camera {
  return {
    async isAllowed() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'granted';
    },

    async requestAccess() {
      try {
        stopStream(await startStream());
        return 'granted';
      } catch (error) {
        return isNamed(error, 'NotAllowedError') ? 'refused' : 'unavailable';
      }
    },

    async shrink(uri) {
      const photo = await toJpeg(looseFiles.get(uri), PHOTO.jpegQuality);
      looseFiles.release(uri);
      return looseFiles.add(photo);
    },
  };
}
