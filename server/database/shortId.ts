/** Stands for an organisation or a user in the large tables, to keep their indexes small. */
export type ShortId = number;

/** The id's last twelve digits, which an index keeps unique. */
export function shortId(id: string): ShortId {
  return parseInt(id.slice(-12), 16);
}
