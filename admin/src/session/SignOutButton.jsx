import LogoutIcon from '@mui/icons-material/LogoutRounded';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { signOut } from './session-requests.js';

export function SignOutButton() {
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: signOut,
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  return (
    <Button startIcon={<LogoutIcon />} loading={isPending} onClick={() => mutate()}>
      Kijelentkezés
    </Button>
  );
}
