import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../../components/Chip';
import CodeInput from '../../../components/form/CodeInput';
import Field from '../../../components/form/Field';
import { spacing } from '../../../constants/theme';
import { parseInviteCode } from '../../../domain/inviteCode';
import { extractInviteCode } from '../inviteCodeInput';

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
    <Field label={label}>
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
      <Chip
        icon={ClipboardPaste}
        label={t('household.code.paste')}
        onPress={pasteCode}
        style={styles.paste}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  paste: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
