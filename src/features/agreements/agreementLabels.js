export const SPLIT_METHOD_KEYS = {
  even: 'agreements.splitMethods.even',
  income: 'agreements.splitMethods.income',
  custom: 'agreements.splitMethods.custom',
};

export const STATUS_BADGES = {
  proposed: { labelKey: 'agreements.statuses.proposed', tone: 'info' },
  active: { labelKey: 'agreements.statuses.active', tone: 'success' },
  stale: { labelKey: 'agreements.statuses.stale', tone: 'warning' },
  declined: { labelKey: 'agreements.statuses.declined', tone: 'neutral' },
  withdrawn: { labelKey: 'agreements.statuses.withdrawn', tone: 'neutral' },
  superseded: { labelKey: 'agreements.statuses.superseded', tone: 'neutral' },
  replaced: { labelKey: 'agreements.statuses.replaced', tone: 'neutral' },
  ended: { labelKey: 'agreements.statuses.ended', tone: 'neutral' },
};
