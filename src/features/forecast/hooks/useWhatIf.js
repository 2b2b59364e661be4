import { useState } from 'react';

import { areLumpSumsEqual } from '../../../domain/payoff/payoffPlan';
import { usePlan } from '../../../hooks/usePlan';
import { selectPlanChoices, selectScenarios } from '../../../store/selectors/forecast';

const DEFAULT_CHOICES = { strategy: 'avalanche', extraMonthly: 0, lumpSums: [] };

/**
 * Holds the `{ strategy, extraMonthly, lumpSums }` being tried. Without `initialChoices`, they follow the
 * chosen plan until the first `updateChoices(values)`.
 */
export function useWhatIf(initialChoices) {
  const planChoices = usePlan(selectPlanChoices);
  const scenarios = usePlan(selectScenarios);
  const [editedChoices, setEditedChoices] = useState(initialChoices);
  const choices = editedChoices ?? planChoices ?? DEFAULT_CHOICES;

  const savedChoices = [DEFAULT_CHOICES, planChoices, ...scenarios.map((scenario) => scenario.choices)];
  const hasUnsavedLumpSums = !savedChoices.some(
    (saved) => saved && areLumpSumsEqual(saved.lumpSums, choices.lumpSums),
  );

  const updateChoices = (values) => setEditedChoices({ ...choices, ...values });
  return { choices, updateChoices, hasUnsavedLumpSums };
}
