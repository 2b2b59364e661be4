// These use node:assert, because the simulation also runs outside Jest.
import assert from 'node:assert/strict';

import { indexById, sumBy } from '../../../src/domain/arrays';
import { getLedger, OPENING_BALANCE } from './userActions';

function omitMetadata({ id, createdBy, createdAt, updatedBy, updatedAt, receivedAt, isPending, ...fields }) {
  return fields;
}

/** Every saved field is present or replaced by a later edit, and there is no other record or field. */
export function assertRecordsMatchModel(device, model) {
  const recordEntries = Object.entries(device.state.records).flatMap(([collection, records]) =>
    records.map((record) => [`${collection}/${record.id}`, omitMetadata(record)]),
  );

  assert.deepEqual(Object.fromEntries(recordEntries), model.getFieldsByPath());
}

export function assertActionHoldsChanges(action, expectedChanges) {
  const queuedChanges = action.changes.map(({ isCreation, ...change }) => change);

  assert.deepEqual(queuedChanges, expectedChanges);
}

/** Whatever the clocks say, `action` is later than every edit that its author could see. */
export function assertActionFollowsSeenEdits(action, seenRecords) {
  for (const { collection, recordId } of action.changes) {
    const seenRecord = seenRecords[collection].find((record) => record.id === recordId);
    if (!seenRecord) continue;
    assert.ok(action.editTime > seenRecord.updatedAt, `editTime precedes a seen edit of ${recordId}`);
  }
}

export function assertOwnPaymentsAreVisible(device, model) {
  const visibleIds = new Set(device.state.records.confirmations.map(({ id }) => id));
  const ownPayments = model.listPayments().filter((payment) => payment.device === device);
  for (const { id } of ownPayments) {
    assert.ok(visibleIds.has(id), `Payment ${id} is missing on the device that saved it`);
  }
}

export function assertPlansBalance(device) {
  const assignmentsById = indexById(device.state.records.assignments);
  for (const paycheck of getLedger(device).planIndex.plannedPaychecks) {
    const assignments = paycheck.assignmentIds.map((id) => assignmentsById.get(id));
    assert.equal(sumBy(assignments, 'planned'), paycheck.amount);
  }
}

export function assertEachPaymentCountsOnce(device, model) {
  for (const debt of getLedger(device).targets) {
    const payments = model.listPayments().filter((payment) => payment.targetId === debt.id);
    assert.equal(debt.balance, OPENING_BALANCE - sumBy(payments, 'amount'));
  }
}
