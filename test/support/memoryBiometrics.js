/** Counts prompts and resolves each with `outcome`, which a test may change. */
export function createMemoryBiometrics(outcome = 'success') {
  const biometrics = {
    outcome,
    promptCount: 0,
    authenticate: async () => {
      biometrics.promptCount += 1;
      return biometrics.outcome;
    },
  };
  return biometrics;
}
