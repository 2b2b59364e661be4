import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/form/DateField';
import HeroAmountField from '../../../components/form/HeroAmountField';
import IconTile from '../../../components/IconTile';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { buildUpdateBalanceChanges } from '../../../domain/debts/debtChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDefaultPayerId } from '../../../hooks/useDefaultPayerId';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { useBalanceForm } from '../hooks/useBalanceForm';
import BalanceQuestionField from './BalanceQuestionField';

/** Records the lender's figure for `debt`. A figure of 0 pays the debt off and opens the celebration. */
export default function UpdateBalanceSheet({ debt, initialBalance = debt.balance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormat();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const getPayerId = useDefaultPayerId();
  const saveChanges = usePlan((state) => state.saveChanges);
  const { form, typedBalance, question, unconfirmedCommitments, dateRange } = useBalanceForm(
    debt,
    initialBalance,
  );
  const { control, formState, handleSubmit } = form;
  const { promptProps, skipPrompt } = useDiscardPrompt(formState.isDirty);
  const isPayoff = typedBalance === 0 && !debt.isPaidOff;

  function getAnswerValues(answers) {
    if (!answers[question]) return {};
    return question === 'correction' ? { isCorrection: true } : { paidCommitments: unconfirmedCommitments };
  }

  async function saveBalance({ balance, asOfDate, answers }) {
    const values = { balance, asOfDate, ...getAnswerValues(answers) };
    await saveChanges(buildUpdateBalanceChanges(debt, values, { ...changeOptions, getPayerId }));
    skipPrompt();
    if (isPayoff) {
      navigation.replace('DebtPaidOff', { debtId: debt.id });
      return;
    }
    playSuccessHaptic();
    showToast(t('debts.balance.saved'));
    navigation.goBack();
  }
  const saveAction = useAsyncAction(handleSubmit(saveBalance));

  function describeDifference() {
    if (typedBalance === null || typedBalance === debt.balance) return t('debts.balance.hint');
    const amount = formatAmount(Math.abs(typedBalance - debt.balance));
    return typedBalance > debt.balance
      ? t('debts.balance.higher', { amount })
      : t('debts.balance.lower', { amount });
  }

  return (
    <SheetScreen
      leading={<IconTile icon={DEBT_ICONS[debt.type]} size={44} />}
      title={t('debts.balance.title')}
      subtitle={debt.name}
      footer={
        <Button
          label={isPayoff ? t('debts.balance.markPaidOff') : t('debts.balance.save')}
          isLoading={saveAction.isRunning}
          onPress={() => saveAction.run()}
        />
      }
    >
      <ErrorBanner error={saveAction.error} />
      {debt.needsLenderBalance && (
        <Banner tone="success" title={t('debts.zero.title')} message={t('debts.zero.message')} />
      )}
      <HeroAmountField
        control={control}
        name="balance"
        label={t('debts.balance.label')}
        hint={describeDifference()}
        autoFocus={!debt.needsLenderBalance}
      />
      {question && (
        <BalanceQuestionField
          control={control}
          question={question}
          debt={debt}
          unconfirmedCommitments={unconfirmedCommitments}
        />
      )}
      <DateField
        control={control}
        name="asOfDate"
        label={t('debts.balance.date')}
        hint={t('debts.balance.dateHint')}
        {...dateRange}
      />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
