import { act } from '@testing-library/react-native';

import { renderAppHook } from '../../test/support/renderComponent';
import { ServiceError } from '../services/ServiceError';
import { useAsyncAction } from './useAsyncAction';

test('runs once on a double tap', async () => {
  const action = jest.fn().mockResolvedValue();
  const { result } = renderAppHook(() => useAsyncAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

test('keeps the error of a failed run', async () => {
  const error = new ServiceError('unreachable');
  const { result } = renderAppHook(() => useAsyncAction(() => Promise.reject(error)));

  await act(() => result.current.run());

  expect(result.current).toMatchObject({ error, isRunning: false });
});

test('clears the error on a successful retry', async () => {
  const action = jest.fn().mockRejectedValueOnce(new ServiceError('unreachable'));
  const { result } = renderAppHook(() => useAsyncAction(action));
  await act(() => result.current.run());

  await act(() => result.current.run());

  expect(result.current.error).toBeNull();
});
