import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/form/DateField';
import HeroAmountField from '../../../components/form/HeroAmountField';
import SwitchField from '../../../components/form/SwitchField';
import IconTile from '../../../components/IconTile';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { DEBT_ICONS } from '../../../constants/debtIcons';
import { sumBy } from '../../../domain/arrays';
import { getLaterDate } from '../../../domain/dates';
import {
  buildPayOffChanges,
  buildUpdateBalanceChanges,
  listPayoffCommitments,
} from '../../../domain/debts/debtChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectConfirmableCommitments } from '../../../store/selectors/commitments';

/** Records the lender's figure for `debt`. A figure of 0 pays the debt off and opens the celebration. */
export default function UpdateBalanceSheet({ debt, initialBalance = debt.balance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const openCommitments = listPayoffCommitments(debt, usePlan(selectConfirmableCommitments));

  // An earlier figure would not change the balance. `asOfDate` can be tomorrow in the partner's time zone.
  const dateRange = { min: debt.asOfDate, max: getLaterDate(changeOptions.today, debt.asOfDate) };
  const { control, formState, handleSubmit } = useSchemaForm(
    (fields) =>
      z.object({ balance: fields.amount(), asOfDate: fields.date(dateRange), wasPlanPaid: z.boolean() }),
    { balance: format.formatAmountInput(initialBalance), asOfDate: dateRange.max, wasPlanPaid: true },
  );
  const { promptProps, skipPrompt } = useDiscardPrompt(formState.isDirty);
  const balanceText = useWatch({ control, name: 'balance' });
  const { amount: typedBalance = null } = format.parseAmountInput(balanceText);
  const isPayoff = typedBalance === 0 && !debt.isPaidOff;

  function buildChanges({ balance, asOfDate, wasPlanPaid }) {
    if (!isPayoff) return buildUpdateBalanceChanges(debt, { balance, asOfDate }, changeOptions);
    const paidCommitments = wasPlanPaid ? openCommitments : [];
    return buildPayOffChanges(debt, { asOfDate, paidCommitments }, changeOptions);
  }

  async function saveBalance(values) {
    await saveChanges(buildChanges(values));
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
    const amount = format.formatAmount(Math.abs(typedBalance - debt.balance));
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
      <DateField
        control={control}
        name="asOfDate"
        label={t('debts.balance.date')}
        hint={t('debts.balance.dateHint')}
        {...dateRange}
      />
      {isPayoff && openCommitments.length > 0 && (
        <SwitchField
          control={control}
          name="wasPlanPaid"
          label={t('debts.balance.planPaid', {
            amount: format.formatAmount(sumBy(openCommitments, 'openAmount')),
          })}
          hint={t('debts.balance.planPaidHint')}
        />
      )}
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
