import { GrpcStatus } from 'firebase-admin/firestore';

// More than the writes that an invite or an e-mail code accepts.
const MAX_CONFLICT_COUNT = 10;

/**
 * Runs `update`, which reads without a lock and writes with a `lastUpdateTime` precondition, and runs it again
 * after a conflict. It is for a document that any number of callers can contend for. Their read locks would
 * block each other's commits, whereas a precondition fails only after another caller has succeeded.
 */
export async function runOptimisticUpdate(update) {
  for (let conflictCount = 0; ; conflictCount += 1) {
    try {
      return await update();
    } catch (error) {
      if (error.code !== GrpcStatus.FAILED_PRECONDITION || conflictCount === MAX_CONFLICT_COUNT) {
        throw error;
      }
    }
  }
}
