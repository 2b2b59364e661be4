import { createTestPlan } from '../../../test/support/testPlan';
import { selectPaymentOptions } from './paymentOptions';

test('offers the minimum, then a planned extra, then an unplanned extra', () => {
  const builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa', minimum: 50_00 });
  builder.recordPaycheck({ amount: 1000_00, extraAmounts: { visa: 300_00 } });

  expect(selectPaymentOptions(builder.state, 'visa')).toMatchObject([
    { dueMonth: '2027-03', suggestedAmount: 50_00 },
    { dueMonth: null, suggestedAmount: 300_00 },
    { dueMonth: null, suggestedAmount: null },
  ]);
});

test('offers nothing for an unknown target', () => {
  expect(selectPaymentOptions(createTestPlan().state, 'unknown')).toEqual([]);
});
