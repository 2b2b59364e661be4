import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import InvitePartnerButton from '../../../components/members/InvitePartnerButton';
import { buildRenewalChanges, getReviewDate } from '../../../domain/agreements/agreementChanges';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSaveProposal } from '../../../hooks/useSaveProposal';
import { selectPartner } from '../../../store/selectors/members';
import ProposalActions from './ProposalActions';

/** The footer of a debt's agreement screen. */
export default function AgreementActions({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const changeOptions = useChangeOptions();
  const partner = usePlan(selectPartner);
  const saveRenewal = useSaveProposal();
  const { debt, agreement, proposal, isStale } = summary;
  const openEditor = () => navigation.navigate('AgreementEditor', { debtId: debt.id });

  if (!partner) return <InvitePartnerButton />;
  // The key closes a confirmation that was opened for a proposal that has since been revised.
  if (proposal) return <ProposalActions key={proposal.id} summary={summary} onEdit={openEditor} />;
  if (!agreement) return <Button label={t('agreements.actions.propose')} onPress={openEditor} />;

  return (
    <>
      <ErrorBanner error={saveRenewal.error} />
      {isStale && (
        <Button
          icon={RefreshCw}
          label={t('agreements.actions.renew', { date: formatDate(getReviewDate(changeOptions.today)) })}
          isLoading={saveRenewal.isRunning}
          onPress={() => saveRenewal.run(buildRenewalChanges(agreement, changeOptions))}
        />
      )}
      <Button variant="secondary" label={t('agreements.actions.proposeChange')} onPress={openEditor} />
    </>
  );
}
