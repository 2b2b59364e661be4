import { lightFormat } from 'date-fns/lightFormat';
import { createStore } from 'zustand/vanilla';

import { createEmptyRecords } from '../domain/collections';

export function createPlanStore(clock) {
  const currentTime = clock.now();
  return createStore(() => ({
    userId: null,
    household: null,
    records: createEmptyRecords(),
    outboxEntries: [],
    currentTime,
    today: lightFormat(currentTime, 'yyyy-MM-dd'),
  }));
}
