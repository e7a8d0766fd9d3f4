/** Its heirs take `__proto__` as a key like any other, and are quicker than objects without a prototype. */
const BLANK = Object.create(null);

function hasSortedKeys(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  if (Array.isArray(value)) {
    return value.every(hasSortedKeys);
  }
  let previous = '';
  for (const key in value) {
    if (key < previous || !hasSortedKeys(value[key as keyof object])) {
      return false;
    }
    previous = key;
  }
  return true;
}

function withSortedKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(withSortedKeys);
  }
  const sorted: Record<string, unknown> = Object.create(BLANK);
  for (const key of Object.keys(value).sort()) {
    sorted[key] = withSortedKeys(value[key as keyof object]);
  }
  return sorted;
}

/**
 * JSON in which equal values are equal text, whatever the order of their keys. The app sends its
 * payloads in this form, which spares the server the sorting.
 */
export function canonicalJson(value: unknown = null): string {
  return JSON.stringify(hasSortedKeys(value) ? value : withSortedKeys(value));
}
