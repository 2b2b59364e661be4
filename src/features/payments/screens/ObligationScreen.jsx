import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TargetTile from '../../../components/ledger/TargetTile';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { buildNotDueChanges } from '../../../domain/ledger/obligationChanges';
import { buildAlreadyPaidChanges } from '../../../domain/payments/paymentChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCommitmentText } from '../../../hooks/useCommitmentText';
import { useDefaultPayerId } from '../../../hooks/useDefaultPayerId';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { selectCommitment } from '../../../store/selectors/commitments';
import ObligationFunding from '../components/ObligationFunding';
import ObligationOptions from '../components/ObligationOptions';
import ObligationSummary from '../components/ObligationSummary';
import UnavailableSheet from '../components/UnavailableSheet';
import { useCorrectionForm } from '../hooks/useCorrectionForm';
import { usePaymentActions } from '../hooks/usePaymentActions';

function ObligationSheet({ obligation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeObligation } = useCommitmentText();
  const { changeOptions, saveWithToast, saveEntries, closeSheet } = usePaymentActions();
  const getPayerId = useDefaultPayerId();
  const correctionForm = useCorrectionForm(obligation);
  const { promptProps, skipPrompt } = useDiscardPrompt(correctionForm.formState.isDirty);
  // One tracker for every action, so that no two run at once.
  const { run, isRunning, error } = useAsyncAction((action) => action());
  const { name, isNotDue } = obligation;

  async function markAlreadyPaid() {
    const changes = buildAlreadyPaidChanges(obligation, { paidBy: getPayerId(obligation) }, changeOptions);
    await saveEntries(changes, t('payments.toasts.alreadyPaid', { name }));
    skipPrompt();
    closeSheet(changes);
  }

  async function toggleNotDue() {
    const message = isNotDue
      ? t('payments.toasts.dueAgain', { name })
      : t('payments.toasts.notDue', { name });
    const buildUndoChanges = () => buildNotDueChanges(obligation, isNotDue);
    await saveWithToast(buildNotDueChanges(obligation, !isNotDue), message, buildUndoChanges);
    skipPrompt();
    navigation.goBack();
  }

  function getButtonProps() {
    if (isNotDue) return { label: t('payments.obligation.dueAgain'), onPress: () => run(toggleNotDue) };
    if (obligation.unpaidAmount === 0) {
      return { label: t('common.actions.done'), onPress: () => navigation.goBack() };
    }
    return { label: t('payments.obligation.alreadyPaid'), icon: Check, onPress: () => run(markAlreadyPaid) };
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button isLoading={isRunning} {...getButtonProps()} />
    </>
  );

  return (
    <SheetScreen
      title={name}
      subtitle={describeObligation(obligation)}
      leading={<TargetTile target={obligation.target} />}
      footer={footer}
    >
      <ObligationSummary obligation={obligation} />
      <ObligationFunding obligation={obligation} />
      {!isNotDue && (
        <ObligationOptions
          obligation={obligation}
          correctionForm={correctionForm}
          onMarkNotDue={() => run(toggleNotDue)}
        />
      )}
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}

/** The obligation of `targetId` in `dueMonth`: what funds it, and the ways to settle or correct it. */
export default function ObligationScreen({ route }) {
  const obligation = usePlan((state) => selectCommitment(state, route.params));
  return obligation ? <ObligationSheet obligation={obligation} /> : <UnavailableSheet />;
}
