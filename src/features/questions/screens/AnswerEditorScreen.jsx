import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetScreen from '../../../components/sheets/SheetScreen';
import { usePlan } from '../../../hooks/usePlan';
import { useQuestionText } from '../../../hooks/useQuestionText';
import { useToast } from '../../../hooks/useToast';
import { selectQuestion } from '../../../store/selectors/questions';
import { useAnswerForm } from '../hooks/useAnswerForm';

/** Changes the user's answer, `route.params.text`. It is never queued: after the reveal it would be refused. */
export default function AnswerEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getQuestionText = useQuestionText();
  const question = usePlan((state) => selectQuestion(state, route.params.questionId));
  const sendChanges = usePlan((state) => state.sendChanges);
  const isOnline = usePlan((state) => state.syncState.isOnline);
  const form = useAnswerForm(question, { initialText: route.params.text, commitChanges });

  async function commitChanges(changes) {
    await sendChanges(changes);
    form.skipPrompt();
    navigation.goBack();
    showToast(t('questions.editor.saved'));
  }

  function getBlockingMessage() {
    if (question.status === 'revealed') return t('questions.editor.tooLate');
    if (question.status !== 'waiting') return t('questions.closed.title');
    return isOnline ? null : t('questions.editor.offline');
  }

  const blockingMessage = getBlockingMessage();
  const footer = (
    <Button
      label={t('common.actions.saveChanges')}
      disabled={blockingMessage !== null}
      isLoading={form.isSaving}
      onPress={form.submitAnswer}
    />
  );

  return (
    <SheetScreen title={t('questions.waiting.change')} subtitle={getQuestionText(question)} footer={footer}>
      <TextField {...form.fieldProps} autoFocus />
      {blockingMessage ? (
        <Banner isAnnounced message={blockingMessage} />
      ) : (
        <ErrorBanner error={form.error} />
      )}
      <ConfirmSheet {...form.promptProps} />
    </SheetScreen>
  );
}
