import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import NotSyncedBadge from '../../../components/feedback/NotSyncedBadge';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';
import { selectMembers } from '../../../store/selectors/members';
import { STATUS_BADGES } from '../agreementLabels';
import { useAgreementText } from '../hooks/useAgreementText';
import MemberBar from './MemberBar';

/** A debt with its open proposal or agreement. A debt that never had one opens the editor directly. */
export default function AgreementRow({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { describeShares } = useAgreementText();
  const getMemberName = useMemberName();
  const members = usePlan(selectMembers);
  const hasPartner = members.length > 1;
  const canPropose = usePlan(selectIsPro) && hasPartner;
  const { debt, agreement, proposal, history, isAwaitingUser, isStale, isNewDebt } = summary;
  const terms = proposal ?? agreement;
  const routeName = canPropose && history.length === 0 ? 'AgreementEditor' : 'AgreementDetail';

  function getSubtitleProps() {
    if (!hasPartner) return { subtitle: t(STATUS_BADGES[history[0].status].labelKey) };
    if (isAwaitingUser) {
      const name = getMemberName(proposal.createdBy);
      return { subtitle: t('agreements.list.proposedBy', { name }), subtitleColor: 'primaryText' };
    }
    if (proposal) {
      return { subtitle: t('agreements.list.proposedOn', { date: formatDate(proposal.proposedOn) }) };
    }
    if (isNewDebt) return { subtitle: t('agreements.list.newDebt'), subtitleColor: 'warning' };
    if (!agreement) return { subtitle: canPropose && t('agreements.list.propose') };

    const date = formatDate(agreement.reviewBy);
    if (isStale) return { subtitle: t('agreements.list.reviewWasDue', { date }), subtitleColor: 'warning' };
    return { subtitle: t('agreements.list.reviewBy', { date }) };
  }

  return (
    <ListRow
      title={debt.name}
      {...getSubtitleProps()}
      leading={<IconTile icon={DEBT_ICONS[debt.type]} />}
      trailing={history[0]?.isPending && <NotSyncedBadge />}
      hasChevron
      onPress={() => navigation.navigate(routeName, { debtId: debt.id })}
    >
      {terms && (
        <View style={styles.split}>
          <MemberBar members={members} values={members.map((member) => terms.shares[member.id])} height={6} />
          <AppText variant="caption" color="textSecondary">
            {describeShares(terms.shares)}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.sm, paddingTop: spacing.xxs },
});
