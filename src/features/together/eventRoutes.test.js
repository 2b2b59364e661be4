import { getEventRoute } from './eventRoutes';

test('opens the original payment from an edit', () => {
  const record = { id: 'edit', paymentId: 'payment' };

  expect(getEventRoute({ subject: 'confirmation', record }).params).toEqual({ paymentId: 'payment' });
});

test('has no route for a deleted paycheck', () => {
  expect(getEventRoute({ subject: 'paycheck', record: { deleted: true } })).toBeNull();
});
