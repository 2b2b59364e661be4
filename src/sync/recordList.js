function isSortedBefore(first, second) {
  return first.createdAt === second.createdAt ? first.id < second.id : first.createdAt < second.createdAt;
}

/**
 * One collection's records, sorted by `createdAt` then `id`. The array and each record keep their identity
 * while unchanged, which memoized selectors rely on.
 */
export function createRecordList() {
  const recordsByRecordId = new Map();
  const sortedRecords = [];
  let snapshot = null;

  function findSortedIndex(record) {
    let lowIndex = 0;
    let highIndex = sortedRecords.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (isSortedBefore(sortedRecords[middleIndex], record)) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  function insertRecord(record) {
    const lastRecord = sortedRecords[sortedRecords.length - 1];
    if (!lastRecord || isSortedBefore(lastRecord, record)) sortedRecords.push(record);
    else sortedRecords.splice(findSortedIndex(record), 0, record);
  }

  return {
    /** Replaces the records that were built from the documents with `recordId`. */
    setRecords(recordId, records) {
      const previousRecords = recordsByRecordId.get(recordId);
      if (previousRecords) {
        if (JSON.stringify(previousRecords) === JSON.stringify(records)) return;
        for (const record of previousRecords) sortedRecords.splice(findSortedIndex(record), 1);
      }
      records.forEach(insertRecord);
      recordsByRecordId.set(recordId, records);
      snapshot = null;
    },

    getSnapshot() {
      snapshot ??= sortedRecords.slice();
      return snapshot;
    },
  };
}
