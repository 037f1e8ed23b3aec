import { Dialog, DialogContent, DialogTitle, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Suspense } from 'react';
import { useMatch } from 'react-router';
import { ErrorState } from '../ui/QueryState.jsx';
import { StandalonePage } from '../ui/StandalonePage.jsx';
import { loadLazily } from '../ui/load-lazily.js';
import { SignInForm } from './SignInForm.jsx';
import { SignOutButton } from './SignOutButton.jsx';
import { loadAccount } from './session-requests.js';
import { useSession } from './session-store.js';

const SetupPage = loadLazily(() => import('./SetupPage.jsx'), 'SetupPage');

function SignInPage() {
  return (
    <StandalonePage title="Munkatársi belépés">
      <SignInForm />
      <Typography variant="body2" color="textSecondary">
        Elfelejtette a jelszavát, vagy új telefonja van? Kérjen új beállító linket egy
        adminisztrátortól.
      </Typography>
    </StandalonePage>
  );
}

function ExpiredSessionDialog({ email }) {
  return (
    <Dialog open>
      <DialogTitle>A munkamenet lejárt</DialogTitle>
      <DialogContent>
        <Typography sx={{ mb: 2 }}>
          Lépjen be újra, és ott folytathatja, ahol abbahagyta. Amit beírt, megmaradt.
        </Typography>
        <SignInForm email={email} secondaryAction={<SignOutButton />} />
      </DialogContent>
    </Dialog>
  );
}

/** Shows `children` to signed-in staff, and keeps them mounted while an expired session is renewed. */
export function SessionGate({ children }) {
  const { account, isExpired } = useSession();
  const setupMatch = useMatch('/setup/:token');
  const { error, refetch } = useQuery({
    queryKey: ['account'],
    queryFn: loadAccount,
    enabled: account === undefined && !setupMatch,
  });

  if (setupMatch) {
    return (
      <Suspense>
        <SetupPage token={setupMatch.params.token} />
      </Suspense>
    );
  }
  if (account === null) return <SignInPage />;
  if (account === undefined) {
    return (
      error && (
        <StandalonePage title="Nincs kapcsolat">
          <ErrorState error={error} onRetry={refetch} />
        </StandalonePage>
      )
    );
  }
  return (
    <>
      {children}
      {isExpired && <ExpiredSessionDialog email={account.email} />}
    </>
  );
}
