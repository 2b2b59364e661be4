import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { buildOwnerChanges, buildResponseChanges } from '../../../domain/agreements/agreementChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';

const RECIPIENT_OPTIONS = {
  editKey: 'agreements.actions.counter',
  closeDecision: 'declined',
  closeKey: 'agreements.actions.decline',
  closeTitleKey: 'agreements.decline.title',
  closeMessageKey: 'agreements.decline.message',
  closeConfirmKey: 'agreements.decline.confirm',
  closeToastKey: 'agreements.toasts.declined',
};
const PROPOSER_OPTIONS = {
  editKey: 'agreements.actions.editProposal',
  closeDecision: 'withdrawn',
  closeKey: 'agreements.actions.withdraw',
  closeTitleKey: 'agreements.withdraw.title',
  closeMessageKey: 'agreements.withdraw.message',
  closeConfirmKey: 'agreements.withdraw.confirm',
  closeToastKey: 'agreements.toasts.withdrawn',
};

/** The recipient of the open proposal accepts, counters or declines it. Its proposer edits or withdraws it. */
export default function ProposalActions({ summary, onEdit }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const { debt, proposal, isAwaitingUser } = summary;
  const options = isAwaitingUser ? RECIPIENT_OPTIONS : PROPOSER_OPTIONS;

  const acceptProposal = useAsyncAction(async () => {
    await saveChanges(buildResponseChanges(proposal.id, 'accepted', changeOptions));
    await saveChanges(buildOwnerChanges(debt, proposal));
    playSuccessHaptic();
    showToast(t('agreements.toasts.accepted'));
  });

  const closeProposal = useConfirmedAction(async () => {
    await saveChanges(buildResponseChanges(proposal.id, options.closeDecision, changeOptions));
    showToast(t(options.closeToastKey), { tone: 'info' });
  });

  return (
    <>
      <ErrorBanner error={acceptProposal.error} />
      {isAwaitingUser && (
        <Button
          icon={Check}
          label={t('agreements.actions.accept')}
          isLoading={acceptProposal.isRunning}
          onPress={() => acceptProposal.run()}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t(options.editKey)} onPress={onEdit} />
        <Button variant="outline" label={t(options.closeKey)} onPress={closeProposal.openSheet} />
      </ButtonRow>
      <ConfirmSheet
        title={t(options.closeTitleKey)}
        message={t(options.closeMessageKey)}
        confirmLabel={t(options.closeConfirmKey)}
        {...closeProposal.sheetProps}
      >
        <ErrorBanner error={closeProposal.error} />
      </ConfirmSheet>
    </>
  );
}
