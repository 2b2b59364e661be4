import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import DateField from '../../../components/form/DateField';
import { spacing } from '../../../constants/theme';
import { getReviewDate } from '../../../domain/agreements/agreementChanges';
import { addDays } from '../../../domain/dates';
import { usePlan } from '../../../hooks/usePlan';

const PRESET_MONTH_COUNTS = [3, 6, 12];

export default function ReviewDateField({ control }) {
  const { t } = useTranslation();
  const today = usePlan((state) => state.today);
  const { field } = useController({ control, name: 'reviewBy' });
  const label = t('agreements.editor.reviewBy');

  return (
    <View style={styles.field}>
      <DateField control={control} name="reviewBy" label={label} min={addDays(today, 1)} />
      <View role="radiogroup" aria-label={label} style={styles.presets}>
        {PRESET_MONTH_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('agreements.editor.reviewIn', { count })}
            isSelected={field.value === getReviewDate(today, count)}
            onPress={() => field.onChange(getReviewDate(today, count))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
