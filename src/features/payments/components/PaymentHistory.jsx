import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import Avatar from '../../../components/members/Avatar';
import { getLocalDate, getLocalTime } from '../../../domain/localTime';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';

const REVISION_TITLE_KEYS = {
  edit: 'payments.history.edited',
  undo: 'payments.history.undid',
  resolution: 'payments.history.resolved',
};

/** Who recorded `entry` and each of its revisions, oldest first. */
export default function PaymentHistory({ entry }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const getMemberName = useMemberName();
  const original = usePlan((state) => state.records.confirmations.findLast(({ id }) => id === entry.id));

  return (
    <Section title={t('payments.history.title')}>
      <RowGroup>
        {[original, ...entry.revisions].map(({ id, kind, amount, isUndone, createdBy, createdAt }) => (
          <ListRow
            key={id}
            accessible
            leading={<Avatar memberId={createdBy} />}
            title={t(REVISION_TITLE_KEYS[kind] ?? 'payments.history.recorded', {
              name: getMemberName(createdBy),
            })}
            subtitle={t('payments.history.time', {
              date: formatDate(getLocalDate(createdAt)),
              time: formatTime(getLocalTime(createdAt)),
            })}
            trailing={amount > 0 && !isUndone && <Amount amount={amount} color="textSecondary" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
