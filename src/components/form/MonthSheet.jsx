import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth, listMonths } from '../../domain/dates';
import { useFormat } from '../../hooks/useFormat';
import { usePlan } from '../../hooks/usePlan';
import { useServices } from '../../hooks/useServices';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Sheet from '../sheets/Sheet';
import { clampToRange } from './clampToRange';
import OptionGrid from './OptionGrid';

function MonthPicker({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const { screenReader } = useServices();
  const currentMonth = usePlan((state) => getMonth(state.today));
  const initialMonth = clampToRange(value || currentMonth, { min, max });
  const [year, setYear] = useState(Number(initialMonth.slice(0, 4)));

  const isOutOfRange = (month) => clampToRange(month, { min, max }) !== month;
  const options = listMonths(`${year}-01`, `${year}-12`).map((month) => ({
    value: month,
    text: formatMonth(month, 'shortName'),
    label: formatMonth(month),
    disabled: isOutOfRange(month),
  }));

  function changeYear(newYear) {
    setYear(newYear);
    screenReader.announce(String(newYear));
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon={ChevronLeft}
          label={t('forms.fields.previousYear')}
          variant="muted"
          disabled={isOutOfRange(`${year - 1}-12`)}
          onPress={() => changeYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('forms.fields.nextYear')}
          variant="muted"
          disabled={isOutOfRange(`${year + 1}-01`)}
          onPress={() => changeYear(year + 1)}
        />
      </View>
      <OptionGrid label={label} options={options} columnCount={3} value={value} onChange={onChange} />
    </>
  );
}

/** A sheet for choosing a 'YYYY-MM' month from `min` to `max`. It calls `onChange(month)`, then `onClose`. */
export default function MonthSheet({ isVisible, title, value, min, max, onChange, onClose }) {
  function selectMonth(month) {
    onChange(month);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <MonthPicker label={title} value={value} min={min} max={max} onChange={selectMonth} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
