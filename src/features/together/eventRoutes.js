/** Returns the `{ name, params }` of the route that shows an activity event, or `null` for a deleted paycheck. */
export function getEventRoute({ subject, record }) {
  switch (subject) {
    case 'debt':
      return { name: 'DebtDetail', params: { debtId: record.id } };
    case 'bucket':
      return { name: 'BucketDetail', params: { bucketId: record.id } };
    case 'balance':
      return { name: 'DebtDetail', params: { debtId: record.debtId } };
    case 'paycheck':
      return record.deleted ? null : { name: 'PaydayPromise', params: { paycheckId: record.id } };
    case 'rescue':
      return { name: 'PaydayPromise', params: { paycheckId: record.paycheckId } };
    case 'confirmation':
      return { name: 'PaymentDetail', params: { paymentId: record.paymentId ?? record.id } };
    case 'obligation':
      return { name: 'Obligation', params: { targetId: record.targetId, dueMonth: record.dueMonth } };
    case 'agreement':
      return { name: 'AgreementDetail', params: { debtId: record.debtId } };
    case 'question':
      return { name: 'Question', params: { questionId: record.id } };
    case 'nextMove':
      return { name: 'NextMoveEditor', params: { nextMoveId: record.id } };
    case 'meeting':
      return { name: 'MeetingDetail', params: { meetingId: record.id } };
    default:
      throw new RangeError(`unknown event subject "${subject}"`);
  }
}
