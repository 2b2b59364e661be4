/** The built-in prompts by topic. Question records store a prompt's id, so an id must never change. */
export const PROMPT_TOPICS = [
  {
    id: 'warmUp',
    titleKey: 'questions.topics.warmUp',
    prompts: [
      { id: 'windfall', textKey: 'questions.prompts.windfall' },
      { id: 'bestPurchase', textKey: 'questions.prompts.bestPurchase' },
      { id: 'appreciation', textKey: 'questions.prompts.appreciation' },
      { id: 'smallTreat', textKey: 'questions.prompts.smallTreat' },
    ],
  },
  {
    id: 'debt',
    titleKey: 'questions.topics.debt',
    prompts: [
      { id: 'hardestDebt', textKey: 'questions.prompts.hardestDebt' },
      { id: 'pace', textKey: 'questions.prompts.pace' },
      { id: 'tradeOff', textKey: 'questions.prompts.tradeOff' },
      { id: 'borrowAgain', textKey: 'questions.prompts.borrowAgain' },
    ],
  },
  {
    id: 'fairness',
    titleKey: 'questions.topics.fairness',
    prompts: [
      { id: 'fairShare', textKey: 'questions.prompts.fairShare' },
      { id: 'earlierDebt', textKey: 'questions.prompts.earlierDebt' },
      { id: 'spendingLimit', textKey: 'questions.prompts.spendingLimit' },
      { id: 'familyRequest', textKey: 'questions.prompts.familyRequest' },
    ],
  },
  {
    id: 'feelings',
    titleKey: 'questions.topics.feelings',
    prompts: [
      { id: 'childhood', textKey: 'questions.prompts.childhood' },
      { id: 'unspokenWorry', textKey: 'questions.prompts.unspokenWorry' },
      { id: 'support', textKey: 'questions.prompts.support' },
      { id: 'overspending', textKey: 'questions.prompts.overspending' },
    ],
  },
  {
    id: 'future',
    titleKey: 'questions.topics.future',
    prompts: [
      { id: 'lastPayment', textKey: 'questions.prompts.lastPayment' },
      { id: 'enoughSavings', textKey: 'questions.prompts.enoughSavings' },
      { id: 'incomeLoss', textKey: 'questions.prompts.incomeLoss' },
      { id: 'fiveYears', textKey: 'questions.prompts.fiveYears' },
    ],
  },
];
