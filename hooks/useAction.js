import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { ApiError } from '../services/api/api-error';

/** Runs an asynchronous `action` once at a time, and keeps its last `error` for the screen to show. */
export function useAction(action) {
  const { crashReporter } = useServices();
  const [state, setState] = useState({ isPending: false });
  // Several taps can arrive before a render disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true });
    const error = await action(...parameters).then(
      () => undefined,
      (failure) => failure,
    );
    if (error && !(error instanceof ApiError)) crashReporter.captureException(error);
    isRunningRef.current = false;
    setState({ isPending: false, error });
  }

  return { runAction, isPending: state.isPending, error: state.error };
}
