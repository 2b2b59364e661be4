import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/form/Field';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import { BUCKET_KINDS } from '../../../domain/buckets/bucketKinds';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { KIND_TEXT_KEYS } from '../kindTextKeys';
import ChoiceTile from './ChoiceTile';

/** Shows every kind, and disables those that are not in `allowedKinds`. */
export default function KindField({ control, allowedKinds }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { field } = useController({ control, name: 'kind' });
  const isLimited = allowedKinds.length < BUCKET_KINDS.length;
  const hint = isLimited ? t('buckets.editor.kindLimited') : t(KIND_TEXT_KEYS[field.value].hint);

  return (
    <Field label={t('buckets.editor.kind')} hint={hint}>
      <View role="radiogroup" aria-label={t('buckets.editor.kind')} style={styles.options}>
        {BUCKET_KINDS.map((kind) => (
          <ChoiceTile
            key={kind}
            icon={getBucketIcon({ kind })}
            label={t(KIND_TEXT_KEYS[kind].name)}
            isSelected={kind === field.value}
            disabled={field.disabled || !allowedKinds.includes(kind)}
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
