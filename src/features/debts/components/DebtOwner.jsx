import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import { size } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';

/** Whose `debt` it is, and the date of its latest lender balance. */
export default function DebtOwner({ debt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const getMemberName = useMemberName();
  const today = usePlan((state) => state.today);

  function describeOwner() {
    const values = { name: getMemberName(debt.borrowerId), date: formatDate(debt.asOfDate) };
    if (debt.isStale) return t('debts.owner.asOf', values);
    if (debt.asOfDate === today) return t('debts.owner.confirmedToday', values);
    return t('debts.owner.confirmedOn', values);
  }

  return (
    <View style={styles.owner}>
      <Avatar memberId={debt.borrowerId} size={size.avatarSmall} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {describeOwner()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
