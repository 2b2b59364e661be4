import Amount from '../../../../components/amounts/Amount';
import Icon from '../../../../components/Icon';
import LedgerRow, { LEDGER_ICON_SIZE } from '../../../../components/ledger/LedgerRow';
import { useTopicText } from '../../hooks/useTopicText';

/** The row of an agenda `item` that is not an obligation. `rowProps` go to its `LedgerRow`. */
export default function TopicRow({ item, icon, ...rowProps }) {
  const describeTopic = useTopicText();
  const { title, reason } = describeTopic(item);

  return (
    <LedgerRow
      leading={<Icon icon={icon} color="primaryText" size={LEDGER_ICON_SIZE} />}
      title={title}
      subtitle={reason}
      subtitleColor="warning"
      trailing={item.amount !== null && <Amount amount={item.amount} />}
      {...rowProps}
    />
  );
}
