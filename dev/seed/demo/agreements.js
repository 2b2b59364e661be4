import { addAgreement, addProposal, addResponse } from '../together';

/** Leaves three agreements active, one of them with a change that waits for Alex, and one past review. */
export function addDemoAgreements(builder, { alex, sam }) {
  const evenSplitId = addProposal(builder, { debtId: 'visa', userId: sam.id, ageDays: 178 });
  addResponse(builder, evenSplitId, { userId: alex.id, ageDays: 177 });
  addAgreement(builder, {
    debtId: 'visa',
    firstShare: 60,
    note: 'My hours went up, so I can take a bit more of this one.',
    ageDays: 70,
  });
  addAgreement(builder, { debtId: 'store-card', borrowerId: sam.id, firstShare: 0, ageDays: 190 });
  addAgreement(builder, { debtId: 'student-loan', borrowerId: alex.id, firstShare: 100, ageDays: 120 });
  addAgreement(builder, { debtId: 'car-loan', ageDays: 150 });
  addProposal(builder, {
    debtId: 'car-loan',
    firstShare: 40,
    note: 'I drive it most days now, so it feels right to cover more.',
    userId: sam.id,
  });
}
