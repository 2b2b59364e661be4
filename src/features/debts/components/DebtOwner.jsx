import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/members/Avatar';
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
  const name = getMemberName(debt.borrowerId);

  return (
    <View style={styles.owner}>
      <Avatar memberId={debt.borrowerId} size={size.avatarSmall} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {debt.asOfDate === today
          ? t('debts.owner.confirmedToday', { name })
          : t('debts.owner.confirmedOn', { name, date: formatDate(debt.asOfDate) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
