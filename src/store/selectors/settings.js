const DEFAULT_CURRENCY = 'USD';

/** The plan's `settings` record, or `undefined` until it has synced. */
export const selectSettings = (state) => state.records.settings[0];

export const selectPlanName = (state) => selectSettings(state)?.name ?? '';

export const selectCurrency = (state) => selectSettings(state)?.currency ?? DEFAULT_CURRENCY;
