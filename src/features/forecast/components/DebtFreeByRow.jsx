import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MonthSheet from '../../../components/form/MonthSheet';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import { addMonths } from '../../../domain/dates';
import { HORIZON_MONTH_COUNT } from '../../../domain/forecast';
import { areChoicesEqual } from '../../../domain/payoff/payoffPlan';
import { findRequiredExtra } from '../../../domain/payoff/solver';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormat } from '../../../hooks/useFormat';

/** Sets the extra to the smallest amount that reaches a chosen month, and says so until `input` changes. */
export default function DebtFreeByRow({ input, onChangeExtra }) {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [solution, setSolution] = useState(null);
  const isSolved = solution !== null && solution.debts === input.debts && areChoicesEqual(solution, input);

  const resultText =
    input.extraMonthly === 0
      ? t('forecast.debtFreeBy.noExtra')
      : t('forecast.debtFreeBy.result', { amount: formatAmount(input.extraMonthly) });
  useAnnouncement(isSolved ? resultText : null);

  function solveForMonth(targetMonth) {
    const extraMonthly = findRequiredExtra(input, targetMonth);
    setSolution({ ...input, extraMonthly, targetMonth });
    onChangeExtra(extraMonthly);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={CalendarCheck} />}
        title={
          isSolved
            ? t('forecast.debtFreeBy.month', { month: formatMonth(solution.targetMonth) })
            : t('forecast.debtFreeBy.title')
        }
        subtitle={isSolved ? resultText : t('forecast.debtFreeBy.hint')}
        subtitleColor={isSolved ? 'primaryText' : 'textSecondary'}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <MonthSheet
        isVisible={isSheetVisible}
        title={t('forecast.debtFreeBy.title')}
        value={solution?.targetMonth}
        min={input.startMonth}
        max={addMonths(input.startMonth, HORIZON_MONTH_COUNT - 1)}
        onChange={solveForMonth}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
