/** Goes round the list, so that the samples vary and are still the same on every machine. */
export function pick<Item>(items: readonly Item[], seed: number): Item {
  return items[seed % items.length] as Item;
}
