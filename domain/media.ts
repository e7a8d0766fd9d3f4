import * as z from 'zod';
import { clearable, idField, shortTextField } from './fields';
import { LIMITS } from './limits';

export const MEDIA_KINDS = ['photo', 'file', 'signature'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** PDF and raster images. SVG can carry scripts, so it is not among them. */
export const MEDIA_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heic',
  'image/heif',
  'image/avif',
  'image/bmp',
  'image/tiff',
] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

export type UploadState = 'Pending' | 'Uploading' | 'Done' | 'Failed';

export const declaredMediaSchema = z.object({
  id: idField,
  kind: z.enum(MEDIA_KINDS),
  mime: z.enum(MEDIA_TYPES),
  bytes: z.int().min(1).max(LIMITS.fileBytes),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  name: clearable(shortTextField),
  caption: clearable(shortTextField),
});
export type DeclaredMedia = z.output<typeof declaredMediaSchema>;

/** A visit's file as the office sees it. The sending device knows the finer states. */
export interface Media extends DeclaredMedia {
  visitId: string;
  uploadState: Extract<UploadState, 'Pending' | 'Done'>;
  remoteKey?: string;
}

export function isImage({ mime }: Pick<DeclaredMedia, 'mime'>): boolean {
  return mime.startsWith('image/');
}

/** The signature comes on top of the limit, so a full visit can still be signed. */
export function attachmentsOf<Item extends DeclaredMedia>(
  media: Item[],
): Item[] {
  return media.filter(({ kind }) => kind !== 'signature');
}
