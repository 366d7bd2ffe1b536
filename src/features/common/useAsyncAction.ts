import { RuleError } from '@core/validation/RuleError';
import { ApiError } from '@data/api/ApiError';
import { StorageError } from '@data/storage/jsonStorage';
import { logFailure } from '@data/tasks';
import { showToast } from '@ui/components/toasts';
import { useRef, useState } from 'react';

export function getErrorMessage(error: unknown): string {
  const isUserFacing =
    error instanceof ApiError || error instanceof RuleError || error instanceof StorageError;
  if (isUserFacing) return error.message;
  logFailure(error);
  return 'Something went wrong. Try again.';
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Wraps `action` for a control: a failure shows a toast, and a call during a run is ignored. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the render that disables the control.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showErrorToast(error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
