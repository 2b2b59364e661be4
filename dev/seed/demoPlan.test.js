import { selectOpenCommitments, selectPastDueObligations } from '../../src/store/selectors/commitments';
import { selectPartnerBalance } from '../../src/store/selectors/partnerBalance';
import { buildCoupleActions } from './buildCoupleActions';
import { DEMO_PLAN } from './demoPlan';

// The due days follow today's date, so these cover month ends, February and a leap day.
const DATES = ['2027-01-19', '2027-01-31', '2027-02-28', '2027-03-01', '2027-03-21', '2028-02-29'];

function buildDemoState(today) {
  let state;
  const couple = { alex: { id: 'alex' }, sam: { id: 'sam' }, today, currentTime: Infinity };
  function buildPlan(builder) {
    DEMO_PLAN.buildPlan(builder, couple);
    state = builder.state;
  }
  buildCoupleActions(couple, { memberIds: ['alex', 'sam'] }, { ...DEMO_PLAN, buildPlan });
  return state;
}

test.each(DATES)('leaves one line past due on %s', (today) => {
  expect(selectPastDueObligations(buildDemoState(today))).toMatchObject([{ name: 'Store card' }]);
});

test.each(DATES)('leaves the Visa extra partly paid on %s', (today) => {
  expect(selectOpenCommitments(buildDemoState(today))).toContainEqual(
    expect.objectContaining({ targetId: 'visa', status: 'partial', openAmount: 100_00 }),
  );
});

test.each(DATES)('keeps the all-time Partner Balance close on %s', (today) => {
  expect(selectPartnerBalance(buildDemoState(today), null).status).toBe('close');
});
