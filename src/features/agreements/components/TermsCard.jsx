import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import FactsCard from '../../../components/FactsCard';
import StatusIcon from '../../../components/ledger/StatusIcon';
import LineMarker from '../../../components/LineMarker';
import { size, spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers, selectPartner } from '../../../store/selectors/members';
import { SPLIT_METHOD_KEYS } from '../agreementLabels';
import { useAgreementText } from '../hooks/useAgreementText';
import ShareSplit from './ShareSplit';

function AcceptanceLine({ isAccepted, label, note }) {
  const { t } = useTranslation();

  return (
    <View style={styles.acceptance}>
      <LineMarker textVariant="footnote">
        <StatusIcon status={isAccepted ? 'confirmed' : 'assigned'} size={size.icon} />
      </LineMarker>
      <View style={styles.acceptanceText}>
        <AppText variant="footnote" color={isAccepted ? 'textSecondary' : 'primaryText'}>
          {label}
        </AppText>
        {note ? <AppText variant="bodySmall">{t('agreements.terms.note', { note })}</AppText> : null}
      </View>
    </View>
  );
}

/** The terms of an open proposal or of an agreement in force, and who has accepted them. */
export default function TermsCard({ agreement, debt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeProposal, describeResponse } = useAgreementText();
  const getMemberName = useMemberName();
  const [firstMember] = usePlan(selectMembers);
  const partner = usePlan(selectPartner);

  function describeSecondAcceptance() {
    if (agreement.response) return describeResponse(agreement.response);
    if (agreement.createdBy === partner.id) return t('agreements.events.waitingForUser');
    return t('agreements.events.waitingForPartner', { name: getMemberName(partner.id) });
  }

  return (
    <FactsCard
      header={<ShareSplit firstShare={agreement.shares[firstMember.id]} minimum={debt.minimum} />}
      facts={[
        { label: t('agreements.terms.owner'), value: getMemberName(agreement.borrowerId) },
        { label: t('agreements.terms.split'), value: t(SPLIT_METHOD_KEYS[agreement.splitMethod]) },
        { label: t('agreements.terms.reviewBy'), value: formatDate(agreement.reviewBy) },
      ]}
      footer={
        <View style={styles.acceptances}>
          <AcceptanceLine isAccepted label={describeProposal(agreement)} note={agreement.note} />
          <AcceptanceLine isAccepted={agreement.response !== null} label={describeSecondAcceptance()} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  acceptances: { gap: spacing.md },
  acceptance: { flexDirection: 'row', gap: spacing.sm },
  acceptanceText: { flex: 1, gap: spacing.xxs, paddingTop: 1 },
});
