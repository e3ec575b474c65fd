/** Replaces the item that has the id of `newItem`, or appends `newItem` when there is none. */
export function upsertById<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  return items.some(({ id }) => id === newItem.id)
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}
