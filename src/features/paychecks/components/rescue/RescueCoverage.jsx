import { Trans, useTranslation } from 'react-i18next';

import Amount from '../../../../components/amounts/Amount';
import AppText from '../../../../components/AppText';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { getSpokenText } from '../../../../i18n/amountMask';

/** How much of a Debt Rescue `item` the paycheck covers, and what stays short, as the `trailing` of its row. */
export default function RescueCoverage({ item }) {
  const { t } = useTranslation();
  const { areAmountsHidden, formatAmount } = useFormat();
  const align = useIsLargeText() ? 'left' : 'right';
  const { coveredAmount, requiredAmount, shortfall } = item;
  const isShort = shortfall > 0;
  const shortText = t('paychecks.short', { amount: formatAmount(shortfall) });
  const partValues = { covered: formatAmount(coveredAmount), required: formatAmount(requiredAmount) };

  return (
    <>
      {isShort ? (
        <AppText
          aria-label={areAmountsHidden ? getSpokenText(shortText) : undefined}
          variant="footnoteStrong"
          color="warning"
          align={align}
        >
          <Trans
            i18nKey="paychecks.rescue.short"
            components={{ amount: <Amount amount={shortfall} color="warning" /> }}
          />
        </AppText>
      ) : (
        <Amount amount={coveredAmount} />
      )}
      <AppText variant="caption" color="textSecondary" align={align}>
        {isShort ? t('paychecks.rescue.partlyCovered', partValues) : t('paychecks.rescue.covered')}
      </AppText>
    </>
  );
}
