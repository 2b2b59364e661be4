// These run over a household's whole history. They use indexes, because without a JIT compiler an iterator
// costs more than their loop bodies.

/** Sums the numeric property `key` of `items`. */
export function sumBy(items, key) {
  let total = 0;
  for (let index = 0; index < items.length; index += 1) {
    total += items[index][key];
  }
  return total;
}

/** Returns a Map from each result of `getKey` to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById(items) {
  const itemsById = new Map();
  for (let index = 0; index < items.length; index += 1) {
    itemsById.set(items[index].id, items[index]);
  }
  return itemsById;
}

/** Comparator by code unit, for dates, months and ids. Unlike `localeCompare`, it ignores the locale. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/**
 * Returns the time (ms) at which a record was first recorded. Its optional `minRecordingTime` follows every
 * related record that its author had seen, which keeps that order when two devices' clocks disagree.
 */
export function getRecordingTime({ createdAt, minRecordingTime }) {
  return Math.max(createdAt, minRecordingTime ?? 0);
}

/** Comparator for records with a `date`: by date, then by the time at which they were first recorded. */
export function compareChronologically(left, right) {
  return compareStrings(left.date, right.date) || getRecordingTime(left) - getRecordingTime(right);
}
