import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
} from '@mui/material';
import { useState } from 'react';

/** Asks for one line of text. `onSubmit(text)` returns an error message to keep the dialog open. */
export function TextPromptDialog({
  title,
  label,
  helperText,
  initialText = '',
  onSubmit,
  onClose,
}) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState();

  function handleSubmit(event) {
    event.preventDefault();
    // React events bubble through the portal to the record's own form.
    event.stopPropagation();
    const message = onSubmit(text);
    if (message) setErrorMessage(message);
    else onClose();
  }

  return (
    <Dialog open fullWidth disableRestoreFocus maxWidth="xs" onClose={onClose}>
      <form onSubmit={handleSubmit}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <TextField
            autoFocus
            fullWidth
            label={label}
            value={text}
            error={Boolean(errorMessage)}
            helperText={errorMessage ?? helperText}
            onChange={({ target }) => setText(target.value)}
          />
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Mégse</Button>
          <Button type="submit" variant="contained">
            Kész
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
