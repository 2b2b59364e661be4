import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Amount from '../../../components/amounts/Amount';
import AppText from '../../../components/AppText';
import LedgerRow from '../../../components/ledger/LedgerRow';
import Avatar from '../../../components/members/Avatar';
import TextSlot from '../../../components/TextSlot';
import { getEventAmount } from '../../../domain/activity';
import { getEventRoute } from '../eventRoutes';

/**
 * An activity `event` with the text of `useEventText`. The screen supplies that text, because its hooks would
 * cost more to mount than the rest of the row.
 */
export default memo(function ActivityRow({ event, title, subtitle, timeText }) {
  const navigation = useNavigation();
  const amount = getEventAmount(event);
  const route = getEventRoute(event);

  return (
    <LedgerRow
      accessible
      leading={<Avatar memberId={event.memberId} />}
      title={<AppText variant="label">{title}</AppText>}
      subtitle={
        <TextSlot variant="footnote" color="textSecondary" maxLineCount={2}>
          {subtitle}
        </TextSlot>
      }
      trailing={
        <>
          {amount !== null && (
            <Amount amount={amount} color={event.action === 'payment' ? 'success' : 'textPrimary'} />
          )}
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
        </>
      }
      isPending={event.record.isPending}
      onPress={route ? () => navigation.navigate(route.name, route.params) : undefined}
    />
  );
});
