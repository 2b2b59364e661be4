import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectInvite } from '../../../store/selectors/invite';
import { selectPlanName } from '../../../store/selectors/settings';
import { createInviteCodeSchema } from '../inviteCodeSchema';
import DisplayNameField from './DisplayNameField';
import InviteCodeField from './InviteCodeField';

/** Join Plan for someone with no partner. `linkCode` is the code of the latest invite link, if any. */
export default function JoinForm({ linkCode, defaultDisplayName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joinHousehold = useSession((state) => state.joinHousehold);
  const ownInvite = usePlan(selectInvite);
  const planName = usePlan(selectPlanName);

  const form = useSchemaForm(
    (fields) =>
      z.object({
        // The server would accept a member's own code as an unlock, and use it up.
        code: createInviteCodeSchema(t).refine(
          (code) => code !== ownInvite?.code,
          t('household.join.ownCode'),
        ),
        displayName: fields.name({ emptyMessage: t('household.fields.displayNameEmpty') }),
      }),
    { code: '', displayName: defaultDisplayName },
  );

  const join = useAsyncAction(({ replaceSoloHousehold = false } = {}) => {
    const submitForm = form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      await joinHousehold({ ...values, replaceSoloHousehold });
      playSuccessHaptic();
    });
    return submitForm();
  });
  const needsReplacement = join.error?.code === 'soloHouseholdExists';

  function openExport() {
    join.clearError();
    navigation.navigate('CsvExport', { isFree: true });
  }

  const footer = (
    <Button label={t('household.join.submit')} isLoading={join.isRunning} onPress={() => join.run()} />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle
        title={t('household.join.title')}
        message={linkCode ? t('household.join.linkMessage') : t('household.join.message')}
      />
      <InviteCodeField
        form={form}
        label={t('household.join.code')}
        linkCode={linkCode}
        onComplete={() => form.setFocus('displayName')}
      />
      {!needsReplacement && <RefusalBanner error={join.error} keyPrefix="household.errors" />}
      <DisplayNameField
        control={form.control}
        colorKey="partnerB"
        returnKeyType="go"
        onSubmitEditing={() => join.run()}
      />
      <ConfirmSheet
        isDestructive
        isVisible={needsReplacement}
        title={t('household.join.replaceTitle')}
        message={t('household.join.replaceMessage', { planName })}
        confirmLabel={t('household.join.replaceConfirm')}
        cancelLabel={t('household.join.replaceCancel')}
        onConfirm={() => join.run({ replaceSoloHousehold: true })}
        onCancel={join.clearError}
      >
        <Button
          variant="secondary"
          icon={Download}
          label={t('household.join.exportFirst')}
          onPress={openExport}
        />
      </ConfirmSheet>
    </Screen>
  );
}
