import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';

const TEXT_KEYS_BY_TYPE = {
  unfunded: { reason: 'meetings.topics.unfunded.reason', nextMove: 'meetings.topics.unfunded.nextMove' },
  unbalanced: {
    reason: 'meetings.topics.unbalanced.reason',
    nextMove: 'meetings.topics.unbalanced.nextMove',
  },
  pastDue: { reason: 'meetings.topics.pastDue.reason', nextMove: 'meetings.topics.pastDue.nextMove' },
  staleBalance: {
    reason: 'meetings.topics.staleBalance.reason',
    nextMove: 'meetings.topics.staleBalance.nextMove',
  },
  staleAgreement: {
    reason: 'meetings.topics.staleAgreement.reason',
    nextMove: 'meetings.topics.staleAgreement.nextMove',
  },
  missingAgreement: {
    reason: 'meetings.topics.missingAgreement.reason',
    nextMove: 'meetings.topics.missingAgreement.nextMove',
  },
  lowerApr: { reason: 'meetings.topics.lowerApr.reason', nextMove: 'meetings.topics.lowerApr.nextMove' },
  extraPayment: {
    reason: 'meetings.topics.extraPayment.reason',
    nextMove: 'meetings.topics.extraPayment.nextMove',
  },
  nextMeeting: {
    reason: 'meetings.topics.nextMeeting.reason',
    nextMove: 'meetings.topics.nextMeeting.nextMove',
  },
};

/** Returns `describeTopic(topic)`, which gives an agenda item's or suggestion's `{ title, reason, nextMoveText }`. */
export function useTopicText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return function describeTopic({ type, name, date }) {
    const textKeys = TEXT_KEYS_BY_TYPE[type];
    const values = { name, date: date && formatDate(date) };
    return {
      title: type === 'unbalanced' ? t('meetings.topics.unbalanced.title', values) : name,
      reason: t(textKeys.reason, values),
      nextMoveText: t(textKeys.nextMove, values),
    };
  };
}
