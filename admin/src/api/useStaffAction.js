import { useMutation } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';

/** A mutation that reports its result in a toast and then refreshes what the page shows. */
export function useStaffAction(mutationFn, { successMessage, onSuccess } = {}) {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn,
    onSuccess(result) {
      if (successMessage) notify(successMessage, { type: 'success' });
      onSuccess?.(result);
    },
    onError: (error) => notify(error.message, { type: 'error' }),
    onSettled: () => refresh(),
  });
}
