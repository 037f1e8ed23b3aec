import { SETUP_LINK_LIFETIME_HOURS } from '@kapualj/domain/staff';
import CopyIcon from '@mui/icons-material/ContentCopyRounded';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  TextField,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';

export function SetupLinkDialog({ account: { displayName, setupUrl }, onClose }) {
  const copy = useMutation({ mutationFn: async () => navigator.clipboard.writeText(setupUrl) });
  return (
    <Dialog open maxWidth="sm">
      <DialogTitle>Adja át a linket</DialogTitle>
      <DialogContent>
        <Typography sx={{ mb: 2 }}>
          {displayName} ezzel állíthatja be a jelszavát és a hitelesítő alkalmazását. A link egyszer
          használható, {SETUP_LINK_LIFETIME_HOURS} óráig érvényes, és később már nem nézhető meg.
        </Typography>
        <TextField
          label="Beállító link"
          value={setupUrl}
          helperText={
            copy.isError && 'A böngésző nem engedte a másolást. Jelölje ki és másolja kézzel.'
          }
          onFocus={({ target }) => target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
      </DialogContent>
      <DialogActions>
        <Button
          variant="outlined"
          startIcon={<CopyIcon />}
          aria-live="polite"
          onClick={() => copy.mutate()}
        >
          {copy.isSuccess ? 'Kimásolva' : 'Link másolása'}
        </Button>
        <Button variant="contained" onClick={onClose}>
          Kész
        </Button>
      </DialogActions>
    </Dialog>
  );
}
