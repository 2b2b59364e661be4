import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/form/Field';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import { BUCKET_KINDS, getRecordedKind, isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { usePlan } from '../../../hooks/usePlan';
import { selectBucketHistory } from '../../../store/selectors/buckets';
import { KIND_TEXT_KEYS } from '../kindTextKeys';
import ChoiceTile from './ChoiceTile';

/** Chooses the kind of `bucket`, which is `null` for a new one, and says what becomes of its confirmed money. */
export default function KindField({ control, bucket }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { field } = useController({ control, name: 'kind' });
  const entries = usePlan((state) => selectBucketHistory(state, bucket?.id));

  function getHint(kind) {
    const isSpending = (entry) => entry.amount > 0 && !isSavingsKind(getRecordedKind(entry, bucket));
    if (isSavingsKind(kind) && entries.some(isSpending)) return t('buckets.editor.earlierSpending');
    if (!isSavingsKind(kind) && bucket?.savedAmount > 0) return t('buckets.editor.earlierSavings');
    return t(KIND_TEXT_KEYS[kind].hint);
  }

  return (
    <Field label={t('buckets.editor.kind')} hint={getHint(field.value)}>
      <View role="radiogroup" aria-label={t('buckets.editor.kind')} style={styles.options}>
        {BUCKET_KINDS.map((kind) => (
          <ChoiceTile
            key={kind}
            icon={getBucketIcon({ kind })}
            label={t(KIND_TEXT_KEYS[kind].name)}
            isSelected={kind === field.value}
            disabled={field.disabled}
            style={isLargeText || isNarrowWindow ? styles.halfWidth : styles.quarterWidth}
            onPress={() => field.onChange(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
