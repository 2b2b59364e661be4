/**
 * An edit is one user action's effect on one record: `{ time, actionId, isCreation, fields }`.
 * `isCreation` is true if the edit holds a whole record, and so needs no earlier edit.
 */

/** Orders edits oldest first. The random `actionId` breaks ties identically on every device. */
export function compareEdits(first, second) {
  if (first.time !== second.time) return first.time - second.time;
  if (first.actionId === second.actionId) return 0;
  return first.actionId < second.actionId ? -1 : 1;
}

/**
 * Merges two edit lists, oldest first. Each field stays only in the newest edit that sets it, and an edit
 * left without fields is dropped unless it is the first creation. The merge is commutative, associative
 * and idempotent, so edits may arrive in any order and more than once.
 */
export function mergeEdits(currentEdits, incomingEdits) {
  const currentActionIds = new Set(currentEdits.map((edit) => edit.actionId));
  const newEdits = incomingEdits.filter((edit) => !currentActionIds.has(edit.actionId));
  const sortedEdits = [...currentEdits, ...newEdits].sort(compareEdits);
  const firstCreation = sortedEdits.find((edit) => edit.isCreation);

  const newestEditsByField = new Map();
  for (const edit of sortedEdits) {
    for (const name of Object.keys(edit.fields)) newestEditsByField.set(name, edit);
  }

  return sortedEdits.flatMap((edit) => {
    const liveFields = Object.entries(edit.fields).filter(([name]) => newestEditsByField.get(name) === edit);
    if (liveFields.length === 0 && edit !== firstCreation) return [];
    return { ...edit, fields: Object.fromEntries(liveFields) };
  });
}

/** Returns the edit that outbox `entry` makes through one of its changes. */
export function buildEdit(entry, change) {
  return { time: entry.editTime, actionId: entry.id, isCreation: change.isCreation, fields: change.fields };
}
