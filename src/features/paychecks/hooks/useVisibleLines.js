import { getLineAmount } from '../../../domain/planner/planAmounts';
import { usePlannerInput, usePlannerState } from './usePlanner';

function isBucketLine(line) {
  return line.targetType === 'bucket' && line.dueMonth === null;
}

/** Filters `lines` to those that get a row: every bucket, and any other line with money or once visited. */
export function useVisibleLines(lines) {
  const visitedKeys = usePlannerState((state) => state.visitedKeys);

  return usePlannerInput(({ amounts }) =>
    lines.filter(
      (line) => isBucketLine(line) || getLineAmount(line, amounts) > 0 || visitedKeys.includes(line.key),
    ),
  );
}
