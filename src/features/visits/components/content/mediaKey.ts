import type { DeclaredMedia } from '../../../../../domain/media';

/** The same for two lists of the same files with the same captions. */
export function mediaKey(items: DeclaredMedia[]): string {
  return JSON.stringify(items.map(({ id, caption }) => [id, caption]));
}
