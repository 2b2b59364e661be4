import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { buildRecoveryKeySavedChanges } from '../../../domain/householdChanges';
import { getLocalDate } from '../../../domain/localTime';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectUserId } from '../../../store/selectors/members';
import { selectRecoveryKeySavedAt } from '../../../store/selectors/recoveryKey';
import IllustratedTitle from '../components/IllustratedTitle';
import RecoveryKeyCard from '../components/RecoveryKeyCard';

const FILE_NAME = 'zeroward-recovery-key.txt';

/** The share sheet does not report a cancellation and a clipboard is temporary, so the user confirms the save. */
export default function RecoveryKeyScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatDate } = useFormat();
  const { clock, files } = useServices();
  const getRecoveryKey = useSession((state) => state.getRecoveryKey);
  const userId = usePlan(selectUserId);
  const savedAt = usePlan(selectRecoveryKeySavedAt);
  const saveChanges = usePlan((state) => state.saveChanges);
  const [recoveryKey] = useState(getRecoveryKey);
  const [isExported, setIsExported] = useState(false);
  const isSaved = savedAt !== null;
  const needsConfirmation = isExported && !isSaved;

  const saveFile = useAsyncAction(async () => {
    const text = t('household.recoveryKey.fileText', { recoveryKey });
    await files.shareFile({ fileName: FILE_NAME, mimeType: 'text/plain', text });
    setIsExported(true);
  });

  const confirmSave = useAsyncAction(async () => {
    await saveChanges(buildRecoveryKeySavedChanges(userId, clock.now()));
    playSuccessHaptic();
    showToast(t('household.recoveryKey.confirmed'));
    navigation.goBack();
  });

  const savedBadge = isSaved && (
    <Badge
      tone="success"
      icon={Check}
      label={t('household.recoveryKey.savedOn', { date: formatDate(getLocalDate(savedAt)) })}
    />
  );

  const footer = (
    <>
      <ErrorBanner error={saveFile.error ?? confirmSave.error} />
      <Button
        variant={needsConfirmation ? 'text' : 'primary'}
        icon={Download}
        label={t('household.recoveryKey.saveFile')}
        onPress={saveFile.run}
      />
      {!isSaved && (
        <Button
          variant={needsConfirmation ? 'primary' : 'text'}
          label={t('household.recoveryKey.confirm')}
          isLoading={confirmSave.isRunning}
          onPress={confirmSave.run}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader trailing={savedBadge} />} footer={footer}>
      <IllustratedTitle
        illustration="key"
        isCompact
        title={isSaved ? t('household.recoveryKey.savedTitle') : t('household.recoveryKey.title')}
        message={t('household.recoveryKey.message')}
      />
      <RecoveryKeyCard recoveryKey={recoveryKey} onCopy={() => setIsExported(true)} />
      <Banner
        tone="warning"
        title={t('household.recoveryKey.warningTitle')}
        message={t('household.recoveryKey.warningMessage')}
      />
    </Screen>
  );
}
