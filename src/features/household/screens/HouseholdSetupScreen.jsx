import { useLocales } from 'expo-localization';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import RefusalBanner from '../../../components/feedback/RefusalBanner';
import CurrencyField from '../../../components/form/CurrencyField';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/layout/Screen';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import { buildStarterBucketChanges } from '../../../domain/buckets/bucketChanges';
import { getDefaultCurrency } from '../../../domain/currencies';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSession } from '../../../hooks/useSession';
import { playSuccessHaptic } from '../../../services/haptics';
import DisplayNameField from '../components/DisplayNameField';
import PromptLink from '../components/PromptLink';
import SetupStepHeader from '../components/SetupStepHeader';
import SwitchAccountSheet from '../components/SwitchAccountSheet';

export default function HouseholdSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const [deviceLocale] = useLocales();
  const today = usePlan((state) => state.today);
  const createHousehold = useSession((state) => state.createHousehold);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  const form = useSchemaForm(
    (fields) =>
      z.object({
        displayName: fields.name({ emptyMessage: t('household.fields.displayNameEmpty') }),
        planName: fields.name({ emptyMessage: t('household.fields.planNameEmpty') }),
        currency: z.string(),
      }),
    {
      displayName: '',
      planName: t('household.setup.defaultPlanName'),
      currency: getDefaultCurrency(deviceLocale),
    },
  );

  const create = useAsyncAction(
    form.handleSubmit(async (values) => {
      const bucketNames = t('household.setup.starterBuckets', { returnObjects: true });
      await createHousehold({ ...values, initialChanges: buildStarterBucketChanges(bucketNames, { today }) });
      playSuccessHaptic();
    }),
  );

  function offerSignOut() {
    Keyboard.dismiss();
    setIsSignOutVisible(true);
  }

  const footer = (
    <>
      <RefusalBanner error={create.error} keyPrefix="household.errors" />
      <Button label={t('household.setup.create')} isLoading={create.isRunning} onPress={() => create.run()} />
      <PromptLink
        prompt={t('household.setup.joinPrompt')}
        label={t('household.setup.join')}
        onPress={() => navigation.navigate('JoinPlan', { displayName: form.getValues('displayName') })}
      />
    </>
  );

  return (
    <Screen header={<SetupStepHeader step={1} onBack={offerSignOut} />} footer={footer}>
      <ScreenTitle title={t('household.setup.title')} message={t('household.setup.message')} />
      <DisplayNameField
        control={form.control}
        colorKey="partnerA"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('planName')}
      />
      <TextField
        control={form.control}
        name="planName"
        label={t('household.fields.planName')}
        selectTextOnFocus
      />
      <CurrencyField
        control={form.control}
        name="currency"
        label={t('household.fields.currency')}
        hint={t('household.setup.currencyHint')}
      />
      <Banner
        icon={KeyRound}
        title={t('household.setup.keyTitle')}
        message={t('household.setup.keyMessage')}
      />
      <SwitchAccountSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
