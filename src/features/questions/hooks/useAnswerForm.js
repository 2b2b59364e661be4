import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { buildAnswerChanges } from '../../../domain/questions/questionChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServices } from '../../../hooks/useServices';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectUserId } from '../../../store/selectors/members';
import { encryptAnswer } from '../answerCrypto';

/** The form of the user's answer to `question`. `submitAnswer` encrypts it and awaits `commitChanges(changes)`. */
export function useAnswerForm(question, { initialText = '', commitChanges }) {
  const { t } = useTranslation();
  const { clock, crypto } = useServices();
  const { runProAction } = useProAccess();
  const userId = usePlan(selectUserId);
  const form = useSchemaForm(
    (fields) => z.object({ text: fields.note({ emptyMessage: t('questions.answer.empty') }) }),
    { text: initialText },
  );
  const { isDirty } = form.formState;
  const discardPrompt = useDiscardPrompt(isDirty);

  const saveAnswer = useAsyncAction(async ({ text }) => {
    const ciphertext = encryptAnswer(text, question.answerKey, crypto);
    await commitChanges(buildAnswerChanges(question, { userId, ciphertext, answeredAt: clock.now() }));
    // The second answer leads to the reveal, which has its own haptic.
    if (!question.hasPartnerAnswered) playSuccessHaptic();
  });

  return {
    ...discardPrompt,
    isDirty,
    isSaving: saveAnswer.isRunning,
    error: saveAnswer.error,
    fieldProps: { control: form.control, name: 'text', label: t('questions.answer.label'), multiline: true },
    submitAnswer: () => runProAction('questions', form.handleSubmit(saveAnswer.run)),
  };
}
