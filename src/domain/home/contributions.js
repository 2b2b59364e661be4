/** Lists `{ id, colorKey, amount }`: what each member paid in a Partner Balance, with or without an agreement. */
export function listContributions({ agreed, unagreed }) {
  return agreed.members.map(({ id, colorKey, confirmedAmount }, index) => ({
    id,
    colorKey,
    amount: confirmedAmount + unagreed.members[index].confirmedAmount,
  }));
}
