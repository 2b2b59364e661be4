/** Resolves to 'ok', or to the `details.code` of a refusal. Any other error is rethrown. */
export async function getOutcome(callPromise) {
  try {
    await callPromise;
    return 'ok';
  } catch (error) {
    if (!error.details?.code) {
      throw error;
    }
    return error.details.code;
  }
}

/** Resolves to the number of `callPromises` with each outcome, such as `{ ok: 1, rateLimited: 3 }`. */
export async function countOutcomes(callPromises) {
  const counts = { ok: 0 };
  for (const outcome of await Promise.all(callPromises.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Awaits `sendCall()` `callCount` times in sequence and resolves to the outcomes. */
export async function repeatCall(callCount, sendCall) {
  const outcomes = [];
  while (outcomes.length < callCount) {
    outcomes.push(await getOutcome(sendCall()));
  }
  return outcomes;
}
