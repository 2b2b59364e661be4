import { getRecordedKind, isSavingsKind } from '../../domain/buckets/bucketKinds';

const PAYMENT_KEYS = {
  title: 'payments.wording.payment.title',
  question: 'payments.wording.payment.question',
  dateLabel: 'payments.wording.payment.dateLabel',
  payerLabel: 'payments.wording.payment.payerLabel',
  confirm: 'payments.wording.payment.confirm',
  unplanned: 'payments.wording.payment.unplanned',
  noun: 'payments.wording.payment.noun',
};

const DEPOSIT_KEYS = {
  title: 'payments.wording.deposit.title',
  question: 'payments.wording.deposit.question',
  dateLabel: 'payments.wording.deposit.dateLabel',
  payerLabel: 'payments.wording.deposit.payerLabel',
  confirm: 'payments.wording.deposit.confirm',
  unplanned: 'payments.wording.deposit.unplanned',
  noun: 'payments.wording.deposit.noun',
};

const SPENDING_KEYS = {
  title: 'payments.wording.spending.title',
  question: 'payments.wording.spending.question',
  dateLabel: 'payments.wording.spending.dateLabel',
  payerLabel: 'payments.wording.spending.payerLabel',
  confirm: 'payments.wording.spending.confirm',
  unplanned: 'payments.wording.spending.unplanned',
  noun: 'payments.wording.spending.noun',
};

/** Returns the translation keys for money that is paid, saved or spent. A debt has no `bucketKind`. */
export function getWordingKeys(bucketKind) {
  if (isSavingsKind(bucketKind)) return DEPOSIT_KEYS;
  return bucketKind === 'spending' ? SPENDING_KEYS : PAYMENT_KEYS;
}

/** Returns the translation key of what `entry` is called, such as "Payment" or "Withdrawal". */
export function getEntryNounKey(entry, target) {
  if (entry.kind === 'skip') return 'payments.detail.skip';
  if (entry.kind === 'withdrawal') return 'payments.detail.withdrawal';
  return getWordingKeys(getRecordedKind(entry, target)).noun;
}
