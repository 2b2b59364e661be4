import { useTranslation } from 'react-i18next';

import { PROMPT_TOPICS } from '../constants/questionPrompts';
import { indexById } from '../domain/arrays';

const PROMPTS_BY_ID = indexById(PROMPT_TOPICS.flatMap((topic) => topic.prompts));

/** Returns `getQuestionText(question)`: a known prompt in the user's language, or else the asker's wording. */
export function useQuestionText() {
  const { t } = useTranslation();

  return function getQuestionText({ promptId, text }) {
    const prompt = PROMPTS_BY_ID.get(promptId);
    return prompt ? t(prompt.textKey) : text;
  };
}
