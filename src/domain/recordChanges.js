/** Returns the entries of `values` that differ from `record`. Values are JSON, and are compared as JSON. */
export function pickChangedFields(record, values) {
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name] ?? null);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/** Returns one change that writes `fields`, or no change when `fields` is empty. */
export function buildFieldChanges(collection, recordId, fields) {
  return Object.keys(fields).length === 0 ? [] : [{ collection, recordId, fields }];
}
