import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useQuestionText } from '../../../hooks/useQuestionText';
import { selectTargetRecordsById } from '../../../store/selectors/activity';

/** Returns what an activity event names: its optional `label` and `amount`, and the `routeName` and `params` that open it. */
export function useEventSubject({ subject, record }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getQuestionText = useQuestionText();
  const targetName = usePlan(selectTargetRecordsById).get(record.targetId ?? record.debtId)?.name;

  switch (subject) {
    case 'debt':
      return { label: record.name, routeName: 'DebtDetail', params: { debtId: record.id } };
    case 'bucket':
      return { label: record.name, routeName: 'BucketDetail', params: { bucketId: record.id } };
    case 'balance':
      return {
        label: targetName,
        amount: record.balance,
        routeName: 'DebtDetail',
        params: { debtId: record.debtId },
      };
    case 'paycheck':
      return {
        label: t('together.activity.paycheckDate', { date: formatDate(record.date) }),
        amount: record.amount,
        routeName: 'PaydayPromise',
        params: { paycheckId: record.id },
      };
    case 'rescue':
      return { routeName: 'PaydayPromise', params: { paycheckId: record.paycheckId } };
    case 'confirmation':
      return {
        label: targetName,
        amount: record.amount > 0 ? record.amount : null,
        routeName: 'PaymentDetail',
        params: { paymentId: record.paymentId ?? record.id },
      };
    case 'obligation':
      return {
        label: targetName,
        routeName: 'Obligation',
        params: { targetId: record.targetId, dueMonth: record.dueMonth },
      };
    case 'agreement':
      return { label: targetName, routeName: 'AgreementDetail', params: { debtId: record.debtId } };
    case 'question':
      return { label: getQuestionText(record), routeName: 'Question', params: { questionId: record.id } };
    case 'nextMove':
      return { label: record.text, routeName: 'NextMoveEditor', params: { nextMoveId: record.id } };
    case 'meeting':
      return { routeName: 'MeetingDetail', params: { meetingId: record.id } };
    default:
      throw new RangeError(`unknown event subject "${subject}"`);
  }
}
