import { useTranslation } from 'react-i18next';

import HeroAmountInput from '../../../../components/form/HeroAmountInput';
import { useAmountText } from '../../hooks/useAmountText';
import { usePlanner, usePlannerInput, usePlannerState } from '../../hooks/usePlanner';

export default function PaycheckAmountInput() {
  const { t } = useTranslation();
  const { actions } = usePlanner();
  const isEditing = usePlannerState((state) => state.isEditingAmount);
  const amount = usePlannerInput((input) => input.paycheckAmount);
  const { text, errorMessage, changeText } = useAmountText(amount, actions.setPaycheckAmount);

  return (
    <HeroAmountInput
      label={t('paychecks.planner.amount')}
      value={text}
      error={isEditing ? undefined : errorMessage}
      autoFocus={isEditing}
      onChangeText={changeText}
      onFocus={() => actions.setIsEditingAmount(true)}
      onBlur={() => actions.setIsEditingAmount(false)}
    />
  );
}
