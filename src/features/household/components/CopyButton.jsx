import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { playSelectionHaptic } from '../../../services/haptics';

/** Copies `text` and says so in its own label, since a toast would cover a two-button footer. */
export default function CopyButton({ text, label, onCopy }) {
  const { t } = useTranslation();
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === text;
  useAnnouncement(isCopied ? t('household.copied') : null);

  async function copyText() {
    await setStringAsync(text);
    playSelectionHaptic();
    setCopiedText(text);
    onCopy?.();
  }

  return (
    <Button
      variant="secondary"
      icon={isCopied ? Check : Copy}
      label={isCopied ? t('household.copied') : label}
      disabled={!text}
      onPress={copyText}
    />
  );
}
