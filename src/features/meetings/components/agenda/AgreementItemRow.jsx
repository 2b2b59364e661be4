import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import ErrorBanner from '../../../../components/feedback/ErrorBanner';
import { buildRenewalChanges } from '../../../../domain/agreements/agreementChanges';
import { useChangeOptions } from '../../../../hooks/useChangeOptions';
import { useMemberName } from '../../../../hooks/useMemberName';
import { usePlan } from '../../../../hooks/usePlan';
import { useSaveProposal } from '../../../../hooks/useSaveProposal';
import { selectIsPro } from '../../../../store/selectors/entitlement';
import ItemActions from './ItemActions';
import TopicRow from './TopicRow';

export default function AgreementItemRow({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const changeOptions = useChangeOptions();
  const saveRenewal = useSaveProposal();
  const isPro = usePlan(selectIsPro);
  const { id: debtId, agreement, proposal, isAwaitingUser } = item.source;
  const openDetail = () => navigation.navigate('AgreementDetail', { debtId });

  function getAction() {
    // Each action needs Pro, and a meeting never leads to the Paywall.
    if (!isPro) return null;
    if (proposal) {
      const label = isAwaitingUser ? t('meetings.actions.respond') : t('meetings.actions.seeProposal');
      return { label, onPress: openDetail };
    }
    if (!agreement) {
      return {
        label: t('meetings.actions.propose'),
        onPress: () => navigation.navigate('AgreementEditor', { debtId }),
      };
    }
    return {
      label: t('meetings.actions.renew'),
      isLoading: saveRenewal.isRunning,
      onPress: () => saveRenewal.run(buildRenewalChanges(agreement, changeOptions)),
    };
  }

  const proposalProps = proposal && {
    subtitle: t('meetings.agreements.proposed', { name: getMemberName(proposal.createdBy) }),
    subtitleColor: 'textSecondary',
    isPending: proposal.isPending,
  };

  return (
    <TopicRow item={item} icon={Handshake} hasChevron onPress={openDetail} {...proposalProps}>
      <ItemActions item={item} action={getAction()} />
      <ErrorBanner error={saveRenewal.error} />
    </TopicRow>
  );
}
