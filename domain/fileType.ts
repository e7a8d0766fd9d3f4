import { filetypemime } from 'magic-bytes.js';
import { MEDIA_TYPES, type MediaType } from './media';

export const FILE_HEAD_BYTES = 100;

/** Reads the type from a file's first bytes, since names and labels can lie. */
export function mediaTypeOf(head: Uint8Array): MediaType | undefined {
  const candidates = filetypemime(head);
  return MEDIA_TYPES.find(type => candidates.includes(type));
}
