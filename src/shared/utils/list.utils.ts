/** The item, where there is nothing else to choose. */
export function onlyOne<Item>(
  items: readonly Item[] | undefined,
): Item | undefined {
  return items?.length === 1 ? items[0] : undefined;
}

/** The list with the item added, or taken out if it was there. */
export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
