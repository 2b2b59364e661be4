import { addAgreement, addProposal, addResponse } from '../../../dev/seed/together';
import { createTestPlan } from '../../../test/support/testPlan';
import {
  selectAgreements,
  selectAgreementsAwaitingUser,
  selectAgreementSummary,
  selectStaleAgreements,
} from './agreements';

let builder;

beforeEach(() => {
  builder = createTestPlan({ today: '2027-03-01' });
  builder.addDebt({ id: 'visa' });
});

const listStatuses = () => selectAgreements(builder.state).map((agreement) => agreement.status);

test.each([
  ['sam', 'accepted', 'active'],
  ['sam', 'declined', 'declined'],
  ['alex', 'withdrawn', 'withdrawn'],
  ['alex', 'accepted', 'proposed'],
  ['sam', 'withdrawn', 'proposed'],
  ['robin', 'accepted', 'proposed'],
])('a proposal by alex that %s marks %s is %s', (userId, decision, expectedStatus) => {
  addResponse(builder, addProposal(builder, { debtId: 'visa' }), { userId, decision });

  expect(listStatuses()).toEqual([expectedStatus]);
});

test('applies the first of two concurrent responses to reach the server', () => {
  const agreementId = addProposal(builder, { debtId: 'visa' });

  addResponse(builder, agreementId, { userId: 'alex', decision: 'withdrawn' });
  addResponse(builder, agreementId, { userId: 'sam', decision: 'accepted' });

  expect(listStatuses()).toEqual(['withdrawn']);
});

test('keeps the old agreement in force while a change is proposed', () => {
  addAgreement(builder, { debtId: 'visa' });

  addProposal(builder, { debtId: 'visa', firstShare: 70 });

  expect(listStatuses()).toEqual(['active', 'proposed']);
});

test('replaces the old agreement once the change is accepted', () => {
  addAgreement(builder, { debtId: 'visa' });

  addAgreement(builder, { debtId: 'visa', firstShare: 70 });

  expect(listStatuses()).toEqual(['replaced', 'active']);
});

test('supersedes a proposal with its counter-proposal', () => {
  addProposal(builder, { debtId: 'visa', userId: 'alex' });

  addProposal(builder, { debtId: 'visa', userId: 'sam' });

  expect(listStatuses()).toEqual(['superseded', 'proposed']);
});

test.each([
  ['2027-04-01', 'active'],
  ['2027-04-02', 'stale'],
])('an agreement to review by 2027-04-01 is, on %s, %s', (today, expectedStatus) => {
  addAgreement(builder, { debtId: 'visa', reviewBy: '2027-04-01' });

  builder.setToday(today);

  expect(listStatuses()).toEqual([expectedStatus]);
});

test('ends an agreement with a former partner', () => {
  addAgreement(builder, { debtId: 'visa' });

  builder.setState({ household: { memberIds: ['alex', 'robin'] } });

  expect(listStatuses()).toEqual(['ended']);
});

test('flags only the debts added since the last agreement', () => {
  builder.addDebt({ id: 'earlier' });
  addAgreement(builder, { debtId: 'visa' });

  builder.addDebt({ id: 'later' });

  expect(selectStaleAgreements(builder.state)).toMatchObject([{ id: 'later', isNewDebt: true }]);
});

test('flags no debt before the first agreement', () => {
  expect(selectStaleAgreements(builder.state)).toEqual([]);
});

test.each([
  ['sam', 1],
  ['alex', 0],
])('a proposal by %s leaves %i awaiting alex', (userId, expectedCount) => {
  addProposal(builder, { debtId: 'visa', userId });

  expect(selectAgreementsAwaitingUser(builder.state)).toHaveLength(expectedCount);
});

test.each([
  ['sam', true],
  ['alex', false],
])('a stale agreement with a proposal by %s needs review by alex: %s', (userId, expected) => {
  addAgreement(builder, { debtId: 'visa', ageDays: 200 });

  addProposal(builder, { debtId: 'visa', userId });

  expect(selectAgreementSummary(builder.state, 'visa').needsReview).toBe(expected);
});
