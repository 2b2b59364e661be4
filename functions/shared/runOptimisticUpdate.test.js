import { GrpcStatus } from 'firebase-admin/firestore';

import { runOptimisticUpdate } from './runOptimisticUpdate';

const CONFLICT = { code: GrpcStatus.FAILED_PRECONDITION };

test('runs the update again after a conflict', async () => {
  const update = jest.fn().mockRejectedValueOnce(CONFLICT).mockResolvedValue('result');

  await expect(runOptimisticUpdate(update)).resolves.toBe('result');
});

test('rethrows any other error at once', async () => {
  const update = jest.fn().mockRejectedValueOnce(new Error('refused')).mockResolvedValue('result');

  await expect(runOptimisticUpdate(update)).rejects.toThrow('refused');
});

test('rethrows a conflict that recurs on every run', async () => {
  await expect(runOptimisticUpdate(() => Promise.reject(CONFLICT))).rejects.toBe(CONFLICT);
});
