import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import PayerAvatar from '../../../components/ledger/PayerAvatar';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useFormat } from '../../../hooks/useFormat';
import { usePayerName } from '../../../hooks/usePayerName';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlanIndex } from '../../../store/selectors/ledger';

function FactRow({ label, value, ...rowProps }) {
  return (
    <ListRow
      accessible
      title={
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      }
      subtitle={<AppText variant="label">{value}</AppText>}
      {...rowProps}
    />
  );
}

/** The date, payer, purpose, paychecks and note of `entry`. `lines` are those that it pays or skips. */
export default function PaymentFacts({ entry, lines }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatRelativeDate } = useFormat();
  const { describeObligation } = useCommitmentText();
  const getPayerName = usePayerName();
  const { paychecksById } = usePlan(selectPlanIndex);

  return (
    <RowGroup>
      <FactRow
        leading={<IconTile icon={Calendar} />}
        label={t('payments.detail.date')}
        value={formatRelativeDate(entry.date)}
      />
      {entry.paidBy && (
        <FactRow
          leading={<PayerAvatar paidBy={entry.paidBy} />}
          label={t('payments.detail.paidBy')}
          value={getPayerName(entry.paidBy)}
        />
      )}
      {entry.dueMonth && (
        <FactRow
          leading={<IconTile icon={ShieldCheck} />}
          label={t('payments.detail.purpose')}
          value={describeObligation(entry)}
        />
      )}
      {lines.map(({ id, paycheckId }) => {
        const { earnerId, date } = paychecksById.get(paycheckId);
        return (
          <FactRow
            key={id}
            leading={<IconTile icon={Wallet} />}
            label={t('payments.detail.paycheck')}
            value={t('targets.history.memberAndDate', {
              name: getPayerName(earnerId),
              date: formatDate(date),
            })}
            hasChevron
            onPress={() => navigation.navigate('PaydayPromise', { paycheckId }, { pop: true })}
          />
        );
      })}
      {entry.note !== '' && (
        <FactRow
          leading={<IconTile icon={MessageSquareText} />}
          label={entry.kind === 'skip' ? t('payments.skip.reason') : t('payments.detail.note')}
          value={entry.note}
        />
      )}
    </RowGroup>
  );
}
