import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Field from '../../../components/form/Field';
import { getBucketIcon } from '../../../constants/bucketIcons';
import { spacing } from '../../../constants/theme';
import { BUCKET_KINDS } from '../../../domain/buckets/bucketKinds';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { KIND_TEXT_KEYS } from '../kindTextKeys';
import ChoiceTile from './ChoiceTile';

export default function KindField({ control }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field } = useController({ control, name: 'kind' });

  return (
    <Field label={t('buckets.editor.kind')} hint={t(KIND_TEXT_KEYS[field.value].hint)}>
      <View role="radiogroup" aria-label={t('buckets.editor.kind')} style={styles.options}>
        {BUCKET_KINDS.map((kind) => (
          <ChoiceTile
            key={kind}
            icon={getBucketIcon({ kind })}
            label={t(KIND_TEXT_KEYS[kind].name)}
            isSelected={kind === field.value}
            disabled={field.disabled}
            style={isLargeText ? styles.halfWidth : styles.quarterWidth}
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
