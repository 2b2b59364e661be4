import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import CurrencyField from '../../../components/form/CurrencyField';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { buildPlanDetailsChanges } from '../../../domain/householdChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToast } from '../../../hooks/useToast';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectUserId } from '../../../store/selectors/members';
import { selectIsCurrencyLocked, selectPlanDetails } from '../../../store/selectors/planDetails';

/** The optional param `focusedField` is 'displayName' or 'name'. */
export default function PlanDetailsScreen({ navigation, route }) {
  const focusedField = route.params?.focusedField;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const userId = usePlan(selectUserId);
  const planDetails = usePlan(selectPlanDetails);
  const isCurrencyLocked = usePlan(selectIsCurrencyLocked);
  const saveChanges = usePlan((state) => state.saveChanges);
  // Edits are compared with the opening values, so a field that the partner changes meanwhile is kept.
  const [initialValues] = useState(planDetails);

  const form = useSchemaForm(
    (fields) =>
      z.object({
        displayName: fields.name({ emptyMessage: t('household.fields.displayNameEmpty') }),
        name: fields.name({ emptyMessage: t('household.fields.planNameEmpty') }),
        currency: z.string(),
      }),
    initialValues,
  );
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const save = useAsyncAction(
    form.handleSubmit(async (values) => {
      // The partner may have added the first amount since a currency was chosen here.
      const currency = isCurrencyLocked ? initialValues.currency : values.currency;
      await saveChanges(buildPlanDetailsChanges(userId, initialValues, { ...values, currency }));
      playSuccessHaptic();
      skipPrompt();
      navigation.goBack();
      showToast(t('account.members.detailsSaved'));
    }),
  );

  return (
    <SheetScreen
      title={t('account.members.detailsSection')}
      footer={
        <Button
          label={t('common.actions.saveChanges')}
          isLoading={save.isRunning}
          onPress={() => save.run()}
        />
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        type="givenName"
        label={t('household.fields.displayName')}
        autoFocus={focusedField === 'displayName'}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('household.fields.planName')}
        autoFocus={focusedField === 'name'}
      />
      {!isCurrencyLocked && (
        <CurrencyField
          control={form.control}
          name="currency"
          label={t('household.fields.currency')}
          hint={t('account.members.currencyHint')}
        />
      )}
      <ErrorBanner error={save.error} />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
