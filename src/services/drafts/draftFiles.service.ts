import { Refusal } from '../../../domain/errors';
import { FILE_HEAD_BYTES, mediaTypeOf } from '../../../domain/fileType';
import { LIMITS } from '../../../domain/limits';
import {
  isImage,
  type DeclaredMedia,
  type MediaType,
} from '../../../domain/media';
import type { Device } from '../device/device.types';
import type { LooseFile } from '../device/files.types';
import { Failure } from '../failure';
import type { Account } from '../services.types';

/** Some devices cannot decode these. Any other image that will not decode is damaged. */
const RARER_IMAGES: readonly MediaType[] = [
  'image/heic',
  'image/heif',
  'image/avif',
  'image/tiff',
];

async function keep(
  { media }: Account,
  { files, random }: Device,
  uri: string,
  label: Pick<DeclaredMedia, 'kind' | 'mime' | 'name'>,
): Promise<DeclaredMedia> {
  const id = random.uuid();
  return { id, ...label, ...(await files.keep(uri, media.pathOf(id))) };
}

export function keepSignature(
  account: Account,
  device: Device,
  imageUri: string,
): Promise<DeclaredMedia> {
  return keep(account, device, imageUri, {
    kind: 'signature',
    mime: 'image/png',
  });
}

export async function keepPhoto(
  account: Account,
  device: Device,
  uri: string,
): Promise<DeclaredMedia> {
  return keep(account, device, await device.camera.shrink(uri), {
    kind: 'photo',
    mime: 'image/jpeg',
  });
}

async function checkedType(
  { files }: Device,
  { uri, bytes }: LooseFile,
  isImageWanted: boolean,
): Promise<MediaType> {
  if (bytes > LIMITS.fileBytes) {
    throw new Refusal('file_too_large');
  }
  const mime = mediaTypeOf(await files.read(uri, FILE_HEAD_BYTES));
  if (isImageWanted && !(mime && isImage({ mime }))) {
    throw new Failure('not_an_image');
  }
  if (!mime) {
    throw new Refusal('file_type');
  }
  return mime;
}

/** An image becomes a photo, and so loses its metadata, wherever the device can decode it. */
export async function keepPickedFile(
  account: Account,
  device: Device,
  file: LooseFile,
  isImageWanted: boolean,
): Promise<DeclaredMedia> {
  try {
    const mime = await checkedType(device, file, isImageWanted);
    const name = file.name.slice(-LIMITS.nameLength) || undefined;
    const keepAsItIs = () =>
      keep(account, device, file.uri, { kind: 'file', mime, name });
    if (!isImage({ mime })) {
      return await keepAsItIs();
    }
    return await keepPhoto(account, device, file.uri).catch(error =>
      error instanceof Failure &&
      error.code === 'file_unreadable' &&
      RARER_IMAGES.includes(mime)
        ? keepAsItIs()
        : Promise.reject(error),
    );
  } catch (error) {
    await device.files.discard(file.uri);
    throw error;
  }
}
