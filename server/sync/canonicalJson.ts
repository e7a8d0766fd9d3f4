/** JSON in which equal values are equal text, whatever the order of their keys. */
export function canonicalJson(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value ?? null);
  }
  if (Array.isArray(value)) {
    return `[${value.map(canonicalJson).join()}]`;
  }
  const fields = value as Record<string, unknown>;
  let members = '';
  for (const key of Object.keys(fields).sort()) {
    if (fields[key] !== undefined) {
      members += `${members && ','}${JSON.stringify(key)}:${canonicalJson(fields[key])}`;
    }
  }
  return `{${members}}`;
}
