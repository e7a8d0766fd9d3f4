/** Its heirs take `__proto__` as a key like any other, and are quicker than objects without a prototype. */
const BLANK = Object.create(null);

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

/** JSON in which equal values are equal text, whatever the order of their keys. */
export function canonicalJson(value: unknown): string {
  return JSON.stringify(withSortedKeys(value) ?? null);
}
