import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import MonthField from '../../../components/form/MonthField';
import PercentField from '../../../components/form/PercentField';
import ProSwitchField from '../../../components/form/ProSwitchField';
import { getMonth } from '../../../domain/dates';
import { usePlan } from '../../../hooks/usePlan';

/** The promotion fields, behind "More options" unless the debt already has a promotion. */
export default function DebtOptions({ form }) {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const today = usePlan((state) => state.today);
  const [isExpanded, setIsExpanded] = useState(getValues('hasPromotion'));

  if (!isExpanded) {
    return (
      <Button
        variant="text"
        icon={ChevronDown}
        label={t('debts.editor.moreOptions')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <View style={styles.expanded}>
      <ProSwitchField
        control={control}
        name="hasPromotion"
        feature="promotions"
        label={t('debts.editor.promotion')}
        hint={t('debts.editor.promotionHint')}
      >
        <PercentField
          control={control}
          name="promotion.aprMilliPercent"
          label={t('debts.editor.promotionApr')}
        />
        <MonthField
          control={control}
          name="promotion.endMonth"
          label={t('debts.editor.promotionEndMonth')}
          hint={t('debts.editor.promotionEndMonthHint')}
          min={getMonth(today)}
        />
      </ProSwitchField>
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { width: '100%' },
});
