/**
 * A cache page is `{ values, rows }`. Ids, dates and field names repeat within a page, so `values` holds
 * each distinct value once and the rows refer to it by index:
 *
 *   row:  [recordId, ownerId index, status index, receivedAt index, edits]
 *   edit: [time index, actionId index, isCreation index, field name list index, field value indexes]
 */

export function serializePage(documents) {
  const indexesByValue = new Map();
  const nameListsByKey = new Map();

  function internValue(value) {
    if (!indexesByValue.has(value)) indexesByValue.set(value, indexesByValue.size);
    return indexesByValue.get(value);
  }

  function internNames(names) {
    const key = JSON.stringify(names);
    if (!nameListsByKey.has(key)) nameListsByKey.set(key, names);
    return internValue(nameListsByKey.get(key));
  }

  const encodeEdit = ({ time, actionId, isCreation, fields }) => [
    internValue(time),
    internValue(actionId),
    internValue(isCreation),
    internNames(Object.keys(fields)),
    Object.values(fields).map(internValue),
  ];

  const rows = documents.map(({ recordId, ownerId, status, receivedAt, edits }) => [
    recordId,
    internValue(ownerId),
    internValue(status),
    internValue(receivedAt),
    edits.map(encodeEdit),
  ]);
  return JSON.stringify({ values: [...indexesByValue.keys()], rows });
}

/** Returns the documents of a parsed page of `collection`. */
export function decodePage({ values, rows }, collection) {
  function decodeEdit([timeIndex, actionIdIndex, isCreationIndex, namesIndex, valueIndexes]) {
    const fields = {};
    values[namesIndex].forEach((name, fieldIndex) => {
      fields[name] = values[valueIndexes[fieldIndex]];
    });
    return {
      time: values[timeIndex],
      actionId: values[actionIdIndex],
      isCreation: values[isCreationIndex],
      fields,
    };
  }

  return rows.map(([recordId, ownerIdIndex, statusIndex, receivedAtIndex, edits]) => ({
    collection,
    recordId,
    ownerId: values[ownerIdIndex],
    receivedAt: values[receivedAtIndex],
    status: values[statusIndex],
    edits: edits.map(decodeEdit),
  }));
}
