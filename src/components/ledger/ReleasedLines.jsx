import { useTranslation } from 'react-i18next';

import { useCommitmentText } from '../../hooks/useCommitmentText';
import { useFormat } from '../../hooks/useFormat';
import { usePlan } from '../../hooks/usePlan';
import { selectOpenTargetLines } from '../../store/selectors/targets';
import Amount from '../amounts/Amount';
import AppText from '../AppText';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';
import StatusIcon from './StatusIcon';

/** Lists the open lines that archiving the debt or bucket `targetId` releases. Renders nothing without any. */
export default function ReleasedLines({ targetId }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeDueDate } = useCommitmentText();
  const lines = usePlan((state) => selectOpenTargetLines(state, targetId));
  if (lines.length === 0) return null;

  return (
    <>
      <AppText variant="label">{t('targets.archive.releasedLines', { count: lines.length })}</AppText>
      <RowGroup variant="dashed">
        {lines.map(({ id, paycheck, dueDate, isPastDue, openAmount }) => (
          <ListRow
            key={id}
            accessible
            leading={<StatusIcon status="assigned" />}
            title={t('ledger.paycheck', { date: formatDate(paycheck.date) })}
            subtitle={dueDate && describeDueDate({ dueDate, isPastDue })}
            subtitleColor={isPastDue ? 'warning' : 'textSecondary'}
            trailing={<Amount amount={openAmount} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
