import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DeleteButton from '../../../components/sheets/DeleteButton';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { buildCreateScenarioChanges, buildEditScenarioChanges } from '../../../domain/payoff/scenarioChanges';
import { useEditorCommit } from '../../../hooks/useEditorCommit';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { selectScenario } from '../../../store/selectors/forecast';
import { useForecastInput } from '../hooks/useForecastInput';
import { useForecastText } from '../hooks/useForecastText';

/** Saves `route.params.choices` under a name. With `scenarioId` too, it renames or deletes that scenario. */
export default function ScenarioEditorScreen({ route }) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { runProAction } = useProAccess();
  const { describeChoices } = useForecastText();
  const { scenarioId, choices } = route.params;
  const scenario = usePlan((state) => selectScenario(state, scenarioId));
  const input = useForecastInput(choices);
  const form = useSchemaForm((fields) => z.object({ name: fields.name() }), { name: scenario?.name ?? '' });
  const { saveRecord, deleteRecord, promptProps } = useEditorCommit(form.formState.isDirty);

  function saveScenario({ name }) {
    const changes = scenarioId
      ? buildEditScenarioChanges(scenarioId, { name })
      : buildCreateScenarioChanges(name, input, { createId: crypto.createId });
    return saveRecord.run(changes, t('forecast.scenarios.saved'));
  }

  function deleteScenario() {
    const changes = buildEditScenarioChanges(scenarioId, { deleted: true });
    deleteRecord.run(changes, t('forecast.scenarios.deleted'));
  }

  const submitForm = () => runProAction('forecast', form.handleSubmit(saveScenario));
  const footer = (
    <>
      <Button label={t('forecast.scenarios.save')} isLoading={saveRecord.isRunning} onPress={submitForm} />
      {scenarioId && (
        <DeleteButton
          label={t('forecast.scenarios.delete')}
          title={t('forecast.scenarios.deleteTitle')}
          message={t('forecast.scenarios.deleteMessage')}
          onDelete={() => runProAction('forecast', deleteScenario)}
        />
      )}
    </>
  );

  return (
    <SheetScreen
      title={scenarioId ? t('forecast.scenarios.edit') : t('forecast.scenarios.saveAs')}
      subtitle={describeChoices(choices)}
      footer={footer}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('forecast.scenarios.name')}
        placeholder={t('forecast.scenarios.namePlaceholder')}
        autoFocus={!scenarioId}
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={saveRecord.error ?? deleteRecord.error} />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
