import { selectOpenCommitments } from '../../src/store/selectors/commitments';
import { selectLatestPaycheck } from '../../src/store/selectors/paychecks';
import { generateHousehold } from './generateHousehold';

const household = { memberIds: ['alex', 'sam'] };
const { state } = generateHousehold({ household, today: '2027-01-15', recordCount: 1000 });

test('generates about the requested number of records', () => {
  const recordCount = Object.values(state.records).flat().length;

  expect(recordCount).toBeGreaterThanOrEqual(1000);
  expect(recordCount).toBeLessThan(1150);
});

test('leaves only the latest paycheck open', () => {
  const paycheckIds = new Set(selectOpenCommitments(state).map((commitment) => commitment.paycheckId));

  expect([...paycheckIds]).toEqual([selectLatestPaycheck(state).id]);
});
