import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import Button from '../../../components/Button';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import TextField from '../../../components/form/TextField';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScreenTitle from '../../../components/layout/ScreenTitle';
import InvitePartnerButton from '../../../components/members/InvitePartnerButton';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { PROMPT_TOPICS } from '../../../constants/questionPrompts';
import { countCharacters } from '../../../domain/limits';
import { buildQuestionChanges } from '../../../domain/questions/questionChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectMembers } from '../../../store/selectors/members';
import { selectAskedPromptIds } from '../../../store/selectors/questions';
import { createAnswerKey } from '../answerCrypto';
import PromptOptions from '../components/PromptOptions';
import TopicChips from '../components/TopicChips';

const MAX_QUESTION_LENGTH = 280;

/** Returns the prompt `chosenId` if `topic` has it, else the first that was not asked, else the first. */
function findSelectedPrompt({ prompts }, chosenId, askedIds) {
  return (
    prompts.find(({ id }) => id === chosenId) ?? prompts.find(({ id }) => !askedIds.has(id)) ?? prompts[0]
  );
}

export default function QuestionComposerScreen({ navigation }) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { runProAction } = useProAccess();
  const memberIds = usePlan(selectMembers).map((member) => member.id);
  const askedPromptIds = usePlan(selectAskedPromptIds);
  const saveChanges = usePlan((state) => state.saveChanges);
  const [topic, setTopic] = useState(PROMPT_TOPICS[0]);
  const [chosenPromptId, setChosenPromptId] = useState(null);
  const prompt = topic && findSelectedPrompt(topic, chosenPromptId, askedPromptIds);

  const textSchema = z
    .string()
    .trim()
    .min(1, t('questions.composer.empty'))
    .refine(
      (text) => countCharacters(text) <= MAX_QUESTION_LENGTH,
      t('questions.composer.tooLong', { max: MAX_QUESTION_LENGTH }),
    );
  const form = useSchemaForm(() => z.object({ text: textSchema }), { text: '' });
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const askQuestion = useAsyncAction(async (wording) => {
    const question = { ...wording, memberIds, answerKey: createAnswerKey(crypto) };
    const changes = buildQuestionChanges(question, { createId: crypto.createId });
    await saveChanges(changes);
    playSuccessHaptic();
    skipPrompt();
    navigation.replace('Question', { questionId: changes[0].recordId });
  });

  function submitQuestion() {
    if (prompt) askQuestion.run({ promptId: prompt.id, text: t(prompt.textKey) });
    else form.handleSubmit(askQuestion.run)();
  }

  const askButton = (
    <>
      <ErrorBanner error={askQuestion.error} />
      <Button
        label={t('questions.composer.submit')}
        isLoading={askQuestion.isRunning}
        onPress={() => runProAction('questions', submitQuestion)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('questions.composer.title')} leading="close" />}
      footer={memberIds.length > 1 ? askButton : <InvitePartnerButton />}
    >
      <ScreenTitle title={t('questions.composer.headline')} message={t('questions.composer.message')} />
      <TopicChips selectedTopic={topic} onSelect={setTopic} />
      {topic ? (
        <PromptOptions
          topic={topic}
          selectedPromptId={prompt.id}
          askedPromptIds={askedPromptIds}
          onSelect={setChosenPromptId}
        />
      ) : (
        <TextField
          control={form.control}
          name="text"
          label={t('questions.composer.label')}
          placeholder={t('questions.composer.placeholder')}
          hint={t('questions.composer.hint')}
          multiline
          autoFocus
        />
      )}
      <ConfirmSheet {...promptProps} />
    </Screen>
  );
}
