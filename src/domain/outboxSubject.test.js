import { getOutboxSubject } from './outboxSubject';

const RECORDS = { debts: [{ id: 'visa', name: 'Visa card' }], buckets: [] };

test('names the debt of a payment', () => {
  const changes = [{ collection: 'confirmations', recordId: 'payment', fields: { targetId: 'visa' } }];

  expect(getOutboxSubject(changes, RECORDS)).toEqual({
    collection: 'confirmations',
    targetName: 'Visa card',
  });
});

test('describes a saved plan by its paycheck rather than its lines', () => {
  const changes = [
    { collection: 'assignments', recordId: 'line', fields: { targetId: 'visa' } },
    { collection: 'paychecks', recordId: 'paycheck', fields: {} },
  ];

  expect(getOutboxSubject(changes, RECORDS)).toEqual({ collection: 'paychecks', targetName: null });
});

test('describes an unreadable action as other', () => {
  expect(getOutboxSubject([], RECORDS).collection).toBe('other');
});
