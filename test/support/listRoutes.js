import { isSavingsKind } from '../../src/domain/buckets/bucketKinds';
import { selectBuckets } from '../../src/store/selectors/buckets';
import { selectOpenCommitments } from '../../src/store/selectors/commitments';
import { selectDebts } from '../../src/store/selectors/debts';
import { selectLatestPaycheck } from '../../src/store/selectors/paychecks';
import { selectQuestions } from '../../src/store/selectors/questions';

function buildRouteParams(planState) {
  const [{ targetId, dueMonth }] = selectOpenCommitments(planState);
  return {
    debtId: selectDebts(planState)[0].id,
    bucketId: selectBuckets(planState).findLast(({ kind }) => isSavingsKind(kind)).id,
    targetId,
    dueMonth,
    questionId: selectQuestions(planState).find(({ status }) => status === 'waiting').id,
    text: 'Three months of rent',
    choices: { strategy: 'avalanche', extraMonthly: 500_00, lumpSums: [] },
    paycheckId: selectLatestPaycheck(planState).id,
    paymentId: planState.records.confirmations.findLast(({ kind }) => kind === 'payment').id,
    meetingId: planState.records.meetings.at(-1).id,
  };
}

/**
 * Returns `{ name, params }` for every tab and stack route in `navigationState`, the root state of an open plan.
 * A tab has no `params`. The stack routes share one object, of which each screen reads only its own keys.
 */
export function listRoutes(navigationState, planState) {
  const [tabsRoute] = navigationState.routes;
  const stackRouteNames = navigationState.routeNames.filter((name) => name !== tabsRoute.name);
  const params = buildRouteParams(planState);
  return [
    ...tabsRoute.state.routeNames.map((name) => ({ name })),
    ...stackRouteNames.map((name) => ({ name, params })),
  ];
}
