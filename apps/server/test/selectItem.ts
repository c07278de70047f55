/** Returns the item that the random `index` selects, or undefined if there are none. */
export function selectItem(items, index) {
  return items[index % items.length];
}
