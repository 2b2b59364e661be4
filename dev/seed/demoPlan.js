import { addDemoAgreements } from './demo/agreements';
import { addDemoBuckets } from './demo/buckets';
import { addDemoForecast } from './demo/forecast';
import { addDemoMeetings } from './demo/meetings';
import { addDemoPaydays } from './demo/paydays';
import { addDemoQuestions } from './demo/questions';
import { addDemoSetup } from './demo/setup';

function buildPlan(builder, couple) {
  addDemoSetup(builder, couple);
  addDemoPaydays(builder, couple);
  addDemoBuckets(builder, couple);
  addDemoForecast(builder, couple);
  addDemoAgreements(builder, couple);
  addDemoQuestions(builder, couple);
  addDemoMeetings(builder, couple);
}

/** The `seedCouple` options for a plan that has been in use for about half a year. */
export const DEMO_PLAN = { historyDayCount: 200, buildPlan };
