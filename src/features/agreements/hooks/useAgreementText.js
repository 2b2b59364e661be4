import { useTranslation } from 'react-i18next';

import { MILLI_PERCENT_SCALE } from '../../../domain/percent';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';

const RESPONSE_KEYS = {
  accepted: 'agreements.events.accepted',
  declined: 'agreements.events.declined',
  withdrawn: 'agreements.events.withdrawn',
};

export function useAgreementText() {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormat();
  const getMemberName = useMemberName();

  const formatShare = (share) => formatPercent(share * MILLI_PERCENT_SCALE);

  /** "Alex 60% · Sam 40%", or "Alex 100%". */
  function describeShares(shares) {
    const [first, second] = Object.entries(shares)
      .filter(([, share]) => share > 0)
      .map(([memberId, share]) =>
        t('agreements.shares.one', { name: getMemberName(memberId), percent: formatShare(share) }),
      );
    return second ? t('agreements.shares.both', { first, second }) : first;
  }

  function describeProposal({ createdBy, proposedOn, isRenewal }) {
    const values = { name: getMemberName(createdBy), date: formatDate(proposedOn) };
    return isRenewal
      ? t('agreements.events.renewalProposed', values)
      : t('agreements.events.proposed', values);
  }

  function describeResponse({ createdBy, decision, date }) {
    return t(RESPONSE_KEYS[decision], { name: getMemberName(createdBy), date: formatDate(date) });
  }

  const intro = {
    illustration: 'conversation',
    title: t('agreements.intro.title'),
    message: t('agreements.intro.message'),
  };

  return { intro, formatShare, describeShares, describeProposal, describeResponse };
}
