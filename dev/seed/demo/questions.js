import questionTexts from '../../../src/i18n/locales/en/questions.json';
import { addAnswer, addQuestion } from '../together';

const QUESTIONS = [
  {
    promptId: 'childhood',
    ageDays: 58,
    answers: {
      sam: 'Like weather. Nobody explained it, but you could always tell when a storm was coming.',
      alex: 'We never talked about it, so I assumed there was enough. I found out at 19 that there wasn’t.',
    },
  },
  {
    promptId: 'windfall',
    ageDays: 3,
    answers: {
      alex: 'Straight to the Visa. I think about that interest more than I let on, and I’d sleep better seeing it drop.',
      sam: 'Most of it to the Visa, but I’d keep $200 for us. I stick with plans when there’s something to look forward to.',
    },
  },
  {
    promptId: 'enoughSavings',
    ageDays: 1,
    answers: { alex: 'Three months of rent. Past that, I’d rather it went to the debt.' },
  },
  {
    promptId: 'lastPayment',
    ageDays: 0,
    answers: { sam: 'Dinner where we had our first date, paid in cash.' },
  },
];

const READ_QUESTION_IDS = { alex: ['childhood'], sam: ['childhood', 'windfall'] };

/** Adds two revealed questions, and one that waits for each partner. A question's id is its `promptId`. */
export function addDemoQuestions(builder, couple) {
  for (const { promptId, ageDays, answers } of QUESTIONS) {
    const [askerName] = Object.keys(answers);
    const text = questionTexts.prompts[promptId];
    addQuestion(builder, { id: promptId, promptId, text, userId: couple[askerName].id, ageDays });
    Object.entries(answers).forEach(([name, answerText], index) => {
      addAnswer(builder, promptId, { text: answerText, userId: couple[name].id, ageDays: ageDays - index });
    });
  }
  for (const [name, readQuestionIds] of Object.entries(READ_QUESTION_IDS)) {
    const userId = couple[name].id;
    builder.applyChanges([{ collection: 'profiles', recordId: userId, fields: { readQuestionIds } }], {
      userId,
    });
  }
}
