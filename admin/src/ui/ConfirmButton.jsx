import { Button } from '@mui/material';
import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { ConfirmDialog } from './ConfirmDialog.jsx';
import { renderIcon } from './IconTile.jsx';

/** A button that runs `onConfirm` after a `ConfirmDialog`, then refreshes what the page shows. */
export function ConfirmButton({
  label,
  icon,
  variant = 'outlined',
  successMessage,
  onConfirm,
  ...dialogProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const notify = useNotify();
  const refresh = useRefresh();

  async function runAction() {
    await onConfirm();
    if (successMessage) notify(successMessage, { type: 'success' });
    refresh();
  }

  return (
    <>
      <Button
        variant={variant}
        color={dialogProps.isDestructive ? 'error' : 'primary'}
        startIcon={renderIcon(icon)}
        onClick={() => setIsOpen(true)}
      >
        {label}
      </Button>
      {isOpen && (
        <ConfirmDialog
          confirmLabel={label}
          {...dialogProps}
          onConfirm={runAction}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
