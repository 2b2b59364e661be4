import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Amount from '../../../components/amounts/Amount';
import IconTile from '../../../components/IconTile';
import LabelledGraphic from '../../../components/LabelledGraphic';
import ListRow from '../../../components/lists/ListRow';
import Avatar from '../../../components/members/Avatar';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { useAgreementText } from '../hooks/useAgreementText';

function MemberAmount({ member }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const getMemberName = useMemberName();
  const label = t('agreements.balance.memberAmount', {
    name: getMemberName(member.id),
    amount: formatAmount(member.confirmedAmount),
  });

  return (
    <LabelledGraphic label={label} style={styles.memberAmount}>
      <Amount amount={member.confirmedAmount} />
      <Avatar memberId={member.id} size={size.avatarSmall} />
    </LabelledGraphic>
  );
}

/** What each member paid toward one debt. It opens the debt's agreement. */
export default function DebtTallyRow({ tally }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeShares } = useAgreementText();
  const { debt, agreements, members, total } = tally;
  const splits = [...new Set(agreements.map((agreement) => describeShares(agreement.shares)))];
  const memberAmounts = members
    .filter((member) => member.confirmedAmount > 0)
    .map((member) => <MemberAmount key={member.id} member={member} />);

  return (
    <ListRow
      title={debt.name}
      subtitle={splits.length > 1 ? t('agreements.balance.splitChanged') : splits[0]}
      leading={<IconTile icon={DEBT_ICONS[debt.type]} />}
      trailing={total > 0 ? memberAmounts : t('agreements.balance.noneYet')}
      onPress={() => navigation.navigate('AgreementDetail', { debtId: debt.id })}
    />
  );
}

const styles = StyleSheet.create({
  memberAmount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
  },
});
