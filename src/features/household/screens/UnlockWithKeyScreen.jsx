import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { playSuccessHaptic } from '../../../services/haptics';

export default function UnlockWithKeyScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const unlockWithRecoveryKey = useSession((state) => state.unlockWithRecoveryKey);
  const form = useSchemaForm(
    () => z.object({ keyText: z.string().trim().min(1, t('household.unlock.withKey.empty')) }),
    { keyText: '' },
  );
  const { promptProps } = useDiscardPrompt(form.formState.isDirty);

  async function unlockFromText(text) {
    await unlockWithRecoveryKey(text);
    playSuccessHaptic();
  }

  const unlockFromField = form.handleSubmit(({ keyText }) => unlockFromText(keyText));

  async function unlockFromClipboard() {
    await unlockFromText(await getStringAsync());
  }

  async function unlockFromFile() {
    const fileText = await files.pickTextFile();
    if (fileText !== null) await unlockFromText(fileText);
  }

  // One action runs all three sources, so the banner always describes the latest attempt.
  const unlock = useAsyncAction((unlockFromSource) => {
    Keyboard.dismiss();
    return unlockFromSource();
  });

  const footer = (
    <Button
      label={t('household.unlock.submit')}
      isLoading={unlock.isRunning}
      onPress={() => unlock.run(unlockFromField)}
    />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('household.unlock.withKey.title')}
        message={t('household.unlock.withKey.message')}
      />
      <TextField
        multiline
        control={form.control}
        name="keyText"
        label={t('household.unlock.withKey.label')}
        placeholder={t('household.unlock.withKey.placeholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
      />
      <RefusalBanner error={unlock.error} keyPrefix="household.errors" />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t('household.unlock.withKey.paste')}
          onPress={() => unlock.run(unlockFromClipboard)}
        />
        <Button
          variant="secondary"
          icon={FileText}
          label={t('household.unlock.withKey.pickFile')}
          onPress={() => unlock.run(unlockFromFile)}
        />
      </ButtonRow>
      <ConfirmSheet {...promptProps} />
    </Screen>
  );
}
