import { checkPlan, getLineAmount } from './planAmounts';

// At 0, a protected line still records a shortfall, and a recurring line that its occurrence was offered.
const KINDS_STORED_AT_ZERO = ['protected', 'recurring'];

function buildAssignmentChange(paycheckId, line, planned) {
  const { targetType, targetId, kind, dueMonth, occurrenceDate, requiredAmount, obligationAmount } = line;
  return {
    collection: 'assignments',
    recordId: `${paycheckId}-${line.key}`,
    fields: {
      paycheckId,
      targetType,
      targetId,
      kind,
      dueMonth,
      occurrenceDate,
      planned,
      requiredAmount,
      obligationAmount,
    },
  };
}

// Writes every field of the paycheck and its lines, so the later of two concurrent saves wins whole.
function buildPaycheckChanges(plan, input, status) {
  const assignmentChanges = plan.lines
    .map((line) => buildAssignmentChange(plan.paycheckId, line, getLineAmount(line, input.amounts)))
    .filter(({ fields }) => fields.planned > 0 || KINDS_STORED_AT_ZERO.includes(fields.kind));

  const fields = {
    earnerId: plan.earnerId,
    date: plan.date,
    amount: input.paycheckAmount,
    nextPayday: plan.nextPayday,
    nextPaydayOverride: plan.nextPaydayOverride,
    status,
    isRescue: checkPlan(plan, input).isRescue,
    assignmentIds: assignmentChanges.map((change) => change.recordId),
    deleted: false,
  };
  return [{ collection: 'paychecks', recordId: plan.paycheckId, fields }, ...assignmentChanges];
}

/** Saves a new or corrected plan. Throws unless `checkPlan(plan, input).canSave`. */
export function buildSavePlanChanges(plan, input) {
  const { canSave, leftToAssign, belowMinimumKeys } = checkPlan(plan, input);
  if (!canSave) {
    throw new RangeError(
      `plan is invalid: paycheckAmount=${input.paycheckAmount}, leftToAssign=${leftToAssign}, belowMinimumKeys=[${belowMinimumKeys}]`,
    );
  }
  return buildPaycheckChanges(plan, input, 'planned');
}

/** Keeps an unfinished plan, which funds nothing until it is saved. Throws when `plan.isCorrection`. */
export function buildSaveDraftChanges(plan, input) {
  if (plan.isCorrection) {
    throw new RangeError(`paycheck ${plan.paycheckId} has status 'planned' and cannot become a draft`);
  }
  return buildPaycheckChanges(plan, input, 'draft');
}

/** Deletes a paycheck or discards a draft. Its confirmed payments still count. */
export function buildDeletePaycheckChanges(paycheckId) {
  return [{ collection: 'paychecks', recordId: paycheckId, fields: { deleted: true } }];
}
