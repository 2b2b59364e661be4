import { addLumpSum, getChoices } from './payoffPlan';

const MARCH_LUMP_SUM = { month: '2027-03', amount: 100_00 };
const JUNE_LUMP_SUM = { month: '2027-06', amount: 500_00 };

test('orders lump sums by month', () => {
  expect(addLumpSum([JUNE_LUMP_SUM], MARCH_LUMP_SUM)).toEqual([MARCH_LUMP_SUM, JUNE_LUMP_SUM]);
});

test('merges the lump sums of one month', () => {
  expect(addLumpSum([MARCH_LUMP_SUM], MARCH_LUMP_SUM)).toEqual([{ month: '2027-03', amount: 200_00 }]);
});

test('drops the lump sums before the first payment', () => {
  expect(getChoices({ lumpSums: [MARCH_LUMP_SUM, JUNE_LUMP_SUM] }, '2027-06').lumpSums).toEqual([
    JUNE_LUMP_SUM,
  ]);
});
