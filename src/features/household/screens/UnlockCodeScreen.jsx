import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { buildInviteChanges } from '../../../domain/householdChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { selectActiveInvite } from '../../../store/selectors/invite';
import CodeCard from '../components/CodeCard';
import IllustratedTitle from '../components/IllustratedTitle';

/** Shows a code for a member's new phone. It revokes the household's previous code, so it waits for a tap. */
export default function UnlockCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const createInvite = useSession((state) => state.createInvite);
  const saveChanges = usePlan((state) => state.saveChanges);
  const partnerInvite = usePlan(selectActiveInvite);
  const [unlockInvite, setUnlockInvite] = useState(null);

  const createCode = useAsyncAction(async () => {
    setUnlockInvite(await createInvite());
    if (partnerInvite) await saveChanges(buildInviteChanges(null));
  });

  const footer = unlockInvite ? (
    <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
  ) : (
    <>
      <ErrorBanner error={createCode.error} title={t('household.code.failed')} />
      <Button
        label={t('household.unlockCode.create')}
        isLoading={createCode.isRunning}
        onPress={createCode.run}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer} contentStyle={styles.content}>
      <IllustratedTitle
        illustration="lock"
        isCompact={Boolean(unlockInvite ?? partnerInvite)}
        title={t('household.unlockCode.title')}
        message={t('household.unlockCode.message')}
      />
      {partnerInvite && (
        <Banner
          tone="warning"
          title={t('household.unlockCode.inviteWarningTitle')}
          message={t('household.unlockCode.inviteWarningMessage', { code: partnerInvite.code })}
        />
      )}
      {unlockInvite && <CodeCard invite={unlockInvite} />}
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('household.unlockCode.note')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
