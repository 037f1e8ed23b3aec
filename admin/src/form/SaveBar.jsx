import { Alert, Button, Stack } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { getErrorMessage } from '../i18n/error-messages.js';
import { ActionRow } from '../ui/ActionRow.jsx';
import { listErrorMessages } from './form-validation.js';

const floatingStyle = {
  position: 'sticky',
  bottom: 16,
  // Above Leaflet's controls, which use 1000.
  zIndex: 'speedDial',
  p: 1.25,
  border: 1,
  borderColor: 'divider',
  borderRadius: '24px',
  bgcolor: 'background.paper',
  boxShadow: '0 8px 28px rgb(0 0 0 / 0.14)',
};

function ConflictAlert({ error, onMerge }) {
  return (
    <Alert severity="warning">
      {error.message} Töltse be a friss változatot: az Ön által átírt mezők megmaradnak, a többi
      frissül. Ezután nézze át, és mentse újra.
      <ActionRow sx={{ mt: 1 }}>
        <Button color="inherit" variant="outlined" onClick={onMerge}>
          Friss változat betöltése
        </Button>
        <Button color="inherit" href={window.location.href} target="_blank">
          Megnézem új lapon
        </Button>
      </ActionRow>
    </Alert>
  );
}

function SaveError({ error, onMerge }) {
  const messages = listErrorMessages(useFormState().errors);
  if (error?.code === 'version_conflict' && onMerge)
    return <ConflictAlert error={error} onMerge={onMerge} />;
  if (messages.length === 0) return error && <Alert severity="error">{error.message}</Alert>;
  // A single message is repeated here, since it may belong to no visible field.
  return (
    <Alert severity="error">
      {messages.length === 1
        ? `Egy adat hibás: ${messages[0]}`
        : getErrorMessage('validation_failed')}
    </Alert>
  );
}

export function SaveBar({ label, error, onMerge, isInline, children }) {
  const { isSubmitting } = useFormState();
  const isUploading = useIsMutating({ mutationKey: ['upload'] }) > 0;
  return (
    <Stack spacing={1.25} sx={isInline ? undefined : floatingStyle}>
      <SaveError error={error} onMerge={onMerge} />
      <ActionRow sx={{ justifyContent: 'space-between' }}>
        <Button
          type="submit"
          variant="contained"
          loading={isSubmitting}
          disabled={isUploading}
          sx={{ minWidth: 140 }}
        >
          {label}
        </Button>
        {children}
      </ActionRow>
    </Stack>
  );
}
