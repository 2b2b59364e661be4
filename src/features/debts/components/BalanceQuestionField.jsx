import { useTranslation } from 'react-i18next';

import SwitchField from '../../../components/form/SwitchField';
import { sumBy } from '../../../domain/arrays';
import { useFormat } from '../../../hooks/useFormat';

const TEXT_KEYS = {
  correction: { label: 'debts.balance.correction', hint: 'debts.balance.correctionHint' },
  paidOffByPlan: { label: 'debts.balance.planPaid', hint: 'debts.balance.planPaidHint' },
  includesPlan: { label: 'debts.balance.planIncluded', hint: 'debts.balance.planIncludedHint' },
};

/** The switch that answers `question` about a new lender balance of `debt`. See `useBalanceForm`. */
export default function BalanceQuestionField({ control, question, debt, unconfirmedCommitments }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const amount = question === 'correction' ? debt.lenderBalance : sumBy(unconfirmedCommitments, 'openAmount');

  return (
    <SwitchField
      key={question}
      control={control}
      name={`answers.${question}`}
      label={t(TEXT_KEYS[question].label, { amount: formatAmount(amount) })}
      hint={t(TEXT_KEYS[question].hint)}
    />
  );
}
