export function sumOf<Field extends string>(
  rows: Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

export function percentOf(part: number, whole: number): `${number}%` {
  return `${whole > 0 ? (part / whole) * 100 : 0}%`;
}
