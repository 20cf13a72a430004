import { useRef, useState } from 'react';

import { showErrorToast } from '~/stores/errorMessages';

interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Wraps `action` as an event handler that ignores repeat calls while it runs and reports errors. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  // A second tap can arrive before React has rendered the state change.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const run = (...actionArguments: Arguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(showErrorToast)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  };
  return { run, isRunning };
}
