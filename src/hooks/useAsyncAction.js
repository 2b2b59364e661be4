import { useRef, useState } from 'react';

import { ServiceError } from '../services/ServiceError';
import { useServices } from './useServices';

/**
 * Tracks the async function `action`. `run(...args)` calls it, unless a call is still pending, so a double
 * tap runs it once. `run` never rejects: a failure is kept in `error` until the next run or `clearError()`.
 * Put what follows a success, such as navigating or a toast, inside `action`.
 */
export function useAsyncAction(action) {
  const { crashReports } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  // State updates only on the next render, which a second tap can precede.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      if (!(actionError instanceof ServiceError)) crashReports.reportError(actionError);
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
