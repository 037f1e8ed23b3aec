import { Button, Dialog, DialogContent, DialogTitle, Typography } from '@mui/material';
import { useState } from 'react';
import { renderIcon } from '../ui/IconTile.jsx';
import { StaffForm } from './StaffForm.jsx';

/** A button that opens a `StaffForm` in a dialog. Other props are the form's. */
export function FormDialogButton({ label, icon, title, description, onSaved, ...formProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function handleSaved(result) {
    closeDialog();
    onSaved?.(result);
  }

  return (
    <>
      <Button variant="outlined" startIcon={renderIcon(icon)} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} onClose={closeDialog}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Typography sx={{ mb: 2 }}>{description}</Typography>
          <StaffForm
            isInline
            onSaved={handleSaved}
            secondaryAction={<Button onClick={closeDialog}>Mégse</Button>}
            {...formProps}
          />
        </DialogContent>
      </Dialog>
    </>
  );
}
