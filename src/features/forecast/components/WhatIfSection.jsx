import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { addLumpSum } from '../../../domain/payoff/payoffPlan';
import { useFormat } from '../../../hooks/useFormat';
import DebtFreeByRow from './DebtFreeByRow';
import LumpSumSheet from './LumpSumSheet';

/** The target month, the lump sums and saving a scenario. `onChange(values)` updates `choices`. */
export default function WhatIfSection({ input, choices, debtFreeMonth, isReadOnly, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { lumpSums } = choices;
  if (isReadOnly && lumpSums.length === 0) return null;

  function renderLumpSum({ month, amount }) {
    const removeButton = (
      <IconButton
        icon={X}
        variant="muted"
        label={t('forecast.lumpSums.remove', { month: formatMonth(month) })}
        onPress={() => onChange({ lumpSums: lumpSums.filter((lumpSum) => lumpSum.month !== month) })}
      />
    );
    return (
      <ListRow
        key={month}
        leading={<IconTile icon={Gift} />}
        title={<Amount amount={amount} />}
        subtitle={t('forecast.lumpSums.inMonth', { month: formatMonth(month) })}
        trailing={!isReadOnly && removeButton}
      />
    );
  }

  return (
    <Section
      title={t('forecast.whatIf')}
      trailing={debtFreeMonth && t('forecast.debtFreeIn', { month: formatMonth(debtFreeMonth, 'short') })}
    >
      <RowGroup>
        {lumpSums.map(renderLumpSum)}
        {!isReadOnly && (
          <>
            <ListRow
              leading={<IconTile icon={Plus} />}
              title={t('forecast.lumpSums.add')}
              subtitle={t('forecast.lumpSums.hint')}
              hasChevron
              onPress={() => setIsSheetVisible(true)}
            />
            <DebtFreeByRow input={input} onChangeExtra={(extraMonthly) => onChange({ extraMonthly })} />
            <ListRow
              leading={<IconTile icon={BookmarkPlus} />}
              title={t('forecast.scenarios.saveAs')}
              subtitle={t('forecast.scenarios.saveHint')}
              hasChevron
              onPress={() => navigation.navigate('ScenarioEditor', { choices })}
            />
          </>
        )}
      </RowGroup>
      <LumpSumSheet
        isVisible={isSheetVisible}
        startMonth={input.startMonth}
        onAdd={(lumpSum) => onChange({ lumpSums: addLumpSum(lumpSums, lumpSum) })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
