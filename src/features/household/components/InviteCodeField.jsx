import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import CodeInput from '../../../components/form/CodeInput';
import { spacing } from '../../../constants/theme';
import { extractInviteCode, parseInviteCode } from '../../../domain/inviteCode';

/**
 * The `code` field of `form`, filled in whenever an invite link supplies a `linkCode`. `onComplete` fires when
 * the user has typed or pasted a whole code.
 */
export default function InviteCodeField({ form, label, linkCode, onComplete }) {
  const { t } = useTranslation();
  const { control, clearErrors, setError, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'code' });

  useEffect(() => {
    if (linkCode) setValue('code', linkCode, { shouldValidate: true });
  }, [linkCode, setValue]);

  // `field.onChange` would revalidate, and report every partly retyped code as incomplete.
  function changeCode(code) {
    clearErrors('code');
    setValue('code', code);
  }

  async function pasteCode() {
    const code = parseInviteCode(await getStringAsync());
    if (!code) {
      setError('code', { message: t('household.code.notOnClipboard') });
      return;
    }
    changeCode(code);
    onComplete();
  }

  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="footnoteStrong">{label}</AppText>
        <Button
          variant="text"
          size="small"
          icon={ClipboardPaste}
          label={t('household.code.paste')}
          onPress={pasteCode}
        />
      </View>
      <CodeInput
        type="alphanumeric"
        label={label}
        autoFocus={!linkCode}
        value={field.value}
        error={fieldState.error?.message}
        normalizeText={extractInviteCode}
        onChangeText={changeCode}
        onComplete={() => onComplete()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the button's touch target.
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
});
