import { buildStarterBucketChanges } from '../../src/domain/buckets/bucketChanges';
import { SETTINGS_RECORD_ID } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { PlanBuilder } from './planBuilder';

const PROFILES = [
  { displayName: 'Alex', colorKey: 'partnerA' },
  { displayName: 'Sam', colorKey: 'partnerB' },
];
const STARTER_BUCKET_NAMES = {
  groceries: 'Groceries',
  everydaySpending: 'Everyday spending',
  emergencyFund: 'Emergency fund',
};

function addSetupRecords(builder) {
  const settings = { name: 'Our fresh start', currency: 'USD', payoffPlan: null };
  builder.applyChanges([
    { collection: 'settings', recordId: SETTINGS_RECORD_ID, fields: settings },
    ...buildStarterBucketChanges(STARTER_BUCKET_NAMES, builder.changeOptions),
  ]);

  builder.state.household.memberIds.forEach((userId, index) => {
    const fields = { ...PROFILES[index], paySchedule: null, recoveryKeySavedAt: null };
    builder.applyChanges([{ collection: 'profiles', recordId: userId, fields }], { userId });
  });
}

/** The builder's day starts at 08:00. Before then, its edits would be newer than the phone's next ones. */
function shiftBefore(actions, currentTime) {
  const excessMs = Math.max(0, actions.at(-1).time - currentTime);
  return actions.map((action) => ({ ...action, time: action.time - excessMs }));
}

/** Returns the actions that set up a plan, followed by those of `buildPlan`. */
export function buildCoupleActions(couple, household, { historyDayCount = 0, buildPlan }) {
  const builder = new PlanBuilder({ household, today: addDays(couple.today, -historyDayCount) });
  addSetupRecords(builder);
  buildPlan?.(builder, couple);
  return shiftBefore(builder.actions, couple.currentTime);
}
