/** Translation keys by a bucket's `kind`. `payment` titles a confirmed payment in its history. */
export const KIND_TEXT_KEYS = {
  bill: {
    name: 'buckets.kinds.bill.name',
    section: 'buckets.kinds.bill.section',
    hint: 'buckets.kinds.bill.hint',
    examples: 'buckets.kinds.bill.examples',
    payment: 'buckets.kinds.bill.payment',
    recordAction: 'buckets.detail.recordPayment',
  },
  spending: {
    name: 'buckets.kinds.spending.name',
    section: 'buckets.kinds.spending.section',
    hint: 'buckets.kinds.spending.hint',
    examples: 'buckets.kinds.spending.examples',
    payment: 'buckets.kinds.spending.payment',
    recordAction: 'buckets.detail.recordSpending',
  },
  savings: {
    name: 'buckets.kinds.savings.name',
    section: 'buckets.kinds.savings.section',
    hint: 'buckets.kinds.savings.hint',
    examples: 'buckets.kinds.savings.examples',
    payment: 'buckets.kinds.savings.payment',
    recordAction: 'buckets.detail.addMoney',
  },
  goal: {
    name: 'buckets.kinds.goal.name',
    section: 'buckets.kinds.goal.section',
    hint: 'buckets.kinds.goal.hint',
    examples: 'buckets.kinds.goal.examples',
    payment: 'buckets.kinds.goal.payment',
    recordAction: 'buckets.detail.addMoney',
  },
};
