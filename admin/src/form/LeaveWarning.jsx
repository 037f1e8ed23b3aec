import { useEffect } from 'react';
import { useBlocker } from 'react-router';
import { ConfirmDialog } from '../ui/ConfirmDialog.jsx';

/** Options of a `navigate` call that leaves a form without the warning. */
export const SKIP_LEAVE_WARNING = { state: { skipsLeaveWarning: true } };

/** Asks before the user leaves the page while `hasChanges()` is true. */
export function LeaveWarning({ hasChanges }) {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isSkipped = historyAction !== 'POP' && nextLocation.state?.skipsLeaveWarning;
    return !isSkipped && currentLocation.pathname !== nextLocation.pathname && hasChanges();
  });

  useEffect(() => {
    const confirmUnload = (event) => hasChanges() && event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [hasChanges]);

  if (blocker.state !== 'blocked') return null;
  return (
    <ConfirmDialog
      title="Elveti a módosításokat?"
      confirmLabel="Elvetés"
      cancelLabel="Szerkesztés folytatása"
      isDestructive
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      Amit ezen az oldalon beírt, még nincs elmentve.
    </ConfirmDialog>
  );
}
