import { Button, Typography } from '@mui/material';
import { useResetErrorBoundaryOnLocationChange } from 'react-admin';
import { Link } from 'react-router';
import { EmptyState } from '../ui/EmptyState.jsx';
import { Page } from '../ui/Page.jsx';
import { StandalonePage } from '../ui/StandalonePage.jsx';

export function NotFoundPage() {
  return (
    <Page eyebrow="Hivatali felület" title="Nincs ilyen oldal">
      <EmptyState text="A cím hibás, vagy ehhez az oldalhoz nincs jogosultsága.">
        <Button variant="contained" component={Link} to="/">
          Vissza az áttekintéshez
        </Button>
      </EmptyState>
    </Page>
  );
}

export function CrashPage({ resetErrorBoundary }) {
  useResetErrorBoundaryOnLocationChange(resetErrorBoundary);
  return (
    <StandalonePage title="Hiba történt">
      <Typography>
        Az oldalt nem sikerült megjeleníteni. Ellenőrizze az internetkapcsolatot, majd töltse újra.
      </Typography>
      <Button variant="contained" onClick={() => window.location.reload()}>
        Oldal újratöltése
      </Button>
      <Button onClick={() => window.history.back()}>Vissza az előző oldalra</Button>
    </StandalonePage>
  );
}
