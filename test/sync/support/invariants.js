import { sumBy } from '../../../src/domain/arrays';
import { getLedger, OPENING_BALANCE } from './userActions';

/** Every saved field is present or replaced by a later edit, and there is no other record. */
export function expectRecordsToMatchModel(device, model) {
  const recordEntries = Object.entries(device.state.records).flatMap(([collection, records]) =>
    records.map((record) => [`${collection}/${record.id}`, record]),
  );
  const fieldsByPath = model.getFieldsByPath();

  expect(recordEntries.map(([path]) => path).sort()).toEqual(Object.keys(fieldsByPath).sort());
  expect(Object.fromEntries(recordEntries)).toMatchObject(fieldsByPath);
}

/** Whatever the clocks say, `action` is later than every edit that its author could see. */
export function expectActionToFollowSeenEdits(action, seenRecords) {
  for (const { collection, recordId } of action.changes) {
    const seenRecord = seenRecords[collection].find((record) => record.id === recordId);
    if (seenRecord) expect(action.editTime).toBeGreaterThan(seenRecord.updatedAt);
  }
}

export function expectOwnPaymentsToBeVisible(device, model) {
  const ownPayments = model.listPayments().filter((payment) => payment.device === device);
  const visibleIds = device.state.records.confirmations.map(({ id }) => id);

  expect(visibleIds).toEqual(expect.arrayContaining(ownPayments.map(({ id }) => id)));
}

export function expectPlansToBalance(device) {
  const { plannedPaychecks, assignmentsById } = getLedger(device).planIndex;
  for (const paycheck of plannedPaychecks) {
    const assignments = paycheck.assignmentIds.map((id) => assignmentsById.get(id));
    expect(sumBy(assignments, 'planned')).toBe(paycheck.amount);
  }
}

export function expectEachPaymentToCountOnce(device, model) {
  for (const debt of getLedger(device).targets) {
    const payments = model.listPayments().filter((payment) => payment.targetId === debt.id);
    expect(debt.balance).toBe(OPENING_BALANCE - sumBy(payments, 'amount'));
  }
}
