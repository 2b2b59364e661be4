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

    const isUnmerged = isCreateOnlyCollection(change.collection) || change.collection === ANSWERS_COLLECTION;
    return { ...change, isCreation: isUnmerged || !knownEdits.some((edit) => edit.isCreation) };
  });
  return { id, savedAt, editTime, changes: stampedChanges };
}
