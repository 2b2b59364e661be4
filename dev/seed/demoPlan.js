import { readdirSync } from 'node:fs';
import path from 'node:path';

const DEMO_DIRECTORY = path.join(__dirname, 'demo');

/** Calls the `addDemoRecords(builder, couple)` of each file in demo/, in file name order. */
function buildPlan(builder, couple) {
  for (const fileName of readdirSync(DEMO_DIRECTORY).sort()) {
    require(path.join(DEMO_DIRECTORY, fileName)).addDemoRecords(builder, couple);
  }
}

/** The `seedCouple` options for a plan that has been in use for about half a year. */
export const DEMO_PLAN = { historyDayCount: 200, buildPlan };
