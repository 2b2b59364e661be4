import { normalizeChanges } from './changes';
import { ANSWERS_COLLECTION, isCreateOnlyCollection } from './collections';

/**
 * Stamps the `changes` of one user action. Its edit time is later than every edit known on the records
 * that it touches, so an edit from a device with a wrong clock cannot beat one made after seeing it.
 */
export function buildAction(changes, { id, savedAt, replica }) {
  let editTime = savedAt;

  const stampedChanges = normalizeChanges(changes).map((change) => {
    const knownEdits = replica.listEdits(change);
    for (const edit of knownEdits) editTime = Math.max(editTime, edit.time + 1);
    return { ...change, isCreation: canCreateRecord(change, knownEdits) };
  });
  return { id, savedAt, editTime, changes: stampedChanges };
}

// A change that rewrites every field also qualifies, so it survives if the first creation is discarded.
function canCreateRecord({ collection, fields }, knownEdits) {
  if (isCreateOnlyCollection(collection) || collection === ANSWERS_COLLECTION) return true;
  if (!knownEdits.some((edit) => edit.isCreation)) return true;
  return knownEdits.every((edit) => Object.keys(edit.fields).every((name) => name in fields));
}
