/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = items.filter((item, index) => index !== fromIndex);
  movedItems.splice(toIndex, 0, items[fromIndex]);
  return movedItems;
}
