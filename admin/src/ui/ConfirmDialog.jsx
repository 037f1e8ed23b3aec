import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useMutation } from '@tanstack/react-query';

/** Open while it is rendered. Closes once `onConfirm` resolves, and shows the error if it rejects. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Mégse',
  isDestructive,
  isDisabled,
  onConfirm,
  onClose,
  children,
}) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog open onClose={() => isPending || onClose()}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        {children}
        {error && (
          <Alert severity="error" sx={{ mt: 2 }}>
            {error.message}
          </Alert>
        )}
      </DialogContent>
      <DialogActions>
        <Button disabled={isPending} onClick={() => onClose()}>
          {cancelLabel}
        </Button>
        <Button
          variant="contained"
          color={isDestructive ? 'error' : 'primary'}
          disabled={isDisabled}
          loading={isPending}
          onClick={() => mutate()}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
