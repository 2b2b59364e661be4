import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import FactsCard from '../../../components/FactsCard';
import Icon from '../../../components/Icon';
import Section from '../../../components/layout/Section';
import { LEDGER_ICON_SIZE } from '../../../components/ledger/LedgerRow';
import StatusIcon from '../../../components/ledger/StatusIcon';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import NextMoveRow from '../../../components/NextMoveRow';
import { useTopicText } from '../hooks/useTopicText';
import AllClearCard from './AllClearCard';

function ItemRow({ item }) {
  const { t } = useTranslation();
  const describeTopic = useTopicText();
  const { title, reason } = describeTopic(item);

  return (
    <ListRow
      accessible
      leading={
        item.isResolved ? (
          <StatusIcon status="confirmed" />
        ) : (
          <Icon icon={CircleEllipsis} color="textSecondary" size={LEDGER_ICON_SIZE} />
        )
      }
      title={title}
      subtitle={reason}
      trailing={
        <>
          {item.amount !== null && <Amount amount={item.amount} />}
          <AppText variant="caption" color={item.isResolved ? 'success' : 'textSecondary'}>
            {item.isResolved ? t('meetings.recap.resolved') : t('meetings.recap.open')}
          </AppText>
        </>
      }
    />
  );
}

/** A meeting's counts, `nextMoves` and `items`, as blocks of a screen. */
export default function MeetingRecap({ items, nextMoves }) {
  const { t } = useTranslation();
  const counts = [
    { label: t('meetings.recap.itemCount'), count: items.length },
    { label: t('meetings.recap.resolvedCount'), count: items.filter((item) => item.isResolved).length },
    { label: t('meetings.nextMoves.name'), count: nextMoves.length },
  ];
  const facts = counts.map(({ label, count }) => ({
    label,
    value: <AppText variant="heading">{count}</AppText>,
  }));

  return (
    <>
      {items.length > 0 ? (
        <FactsCard facts={facts} />
      ) : (
        <AllClearCard title={t('meetings.recap.clearTitle')} message={t('meetings.recap.clearMessage')} />
      )}
      {nextMoves.length > 0 && (
        <Section title={t('meetings.nextMoves.name')}>
          <RowGroup>
            {nextMoves.map((nextMove) => (
              <NextMoveRow key={nextMove.id} nextMove={nextMove} />
            ))}
          </RowGroup>
        </Section>
      )}
      {items.length > 0 && (
        <Section title={t('meetings.recap.items')}>
          <RowGroup>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
