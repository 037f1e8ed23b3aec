import { MIN_PASSWORD_LENGTH, staffSetupSchema } from '@kapualj/domain/staff';
import { Box, Link, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { toDataURL } from 'qrcode';
import { PasswordInput } from 'react-admin';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { sendRequest } from '../api/request.js';
import { StaffForm } from '../form/StaffForm.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { StandalonePage } from '../ui/StandalonePage.jsx';
import { TotpInput } from './TotpInput.jsx';
import { completeSetup } from './session-requests.js';

const setupFormSchema = staffSetupSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'A két jelszó nem egyezik.',
  });

async function loadSetupDetails(token) {
  const details = await sendRequest('/auth/staff/setup-details', {
    method: 'POST',
    body: { token },
  });
  return { ...details, qrCodeUrl: await toDataURL(details.totpUri, { scale: 6 }) };
}

function AuthenticatorKey({ qrCodeUrl, totpUri, totpSecret }) {
  return (
    <Stack spacing={1} sx={{ my: 1 }}>
      <Typography variant="body2" color="textSecondary">
        Olvassa be ezt a kódot a telefonján egy hitelesítő alkalmazással (például Google
        Authenticator vagy Microsoft Authenticator). Telefonról{' '}
        <Link href={totpUri}>meg is nyithatja</Link>.
      </Typography>
      <Box
        component="img"
        src={qrCodeUrl}
        alt="QR-kód a hitelesítő alkalmazáshoz"
        sx={{ width: 200, height: 200, alignSelf: 'center', borderRadius: '16px' }}
      />
      <Typography variant="caption" color="textSecondary" align="center">
        Kézzel beírható kulcs:
        <Box component="code" sx={{ display: 'block', color: 'text.primary' }}>
          {totpSecret.match(/.{1,4}/g).join(' ')}
        </Box>
      </Typography>
    </Stack>
  );
}

export function SetupPage({ token }) {
  const navigate = useNavigate();
  const query = useQuery({
    queryKey: ['setup', token],
    queryFn: () => loadSetupDetails(token),
    staleTime: 'static',
  });
  return (
    <StandalonePage title="Fiók beállítása">
      <QueryState query={query}>
        {({ displayName, email, ...authenticator }) => (
          <StaffForm
            isInline
            schema={setupFormSchema}
            defaultValues={{ token }}
            onSave={({ repeatedPassword, ...body }) => completeSetup(body)}
            onSaved={() => navigate('/', { replace: true })}
            saveLabel="Beállítás és belépés"
          >
            <Typography sx={{ mb: 2 }}>
              Üdvözöljük, {displayName}! Ezzel a címmel léphet majd be: <strong>{email}</strong>
            </Typography>
            <input hidden readOnly autoComplete="username" value={email} />
            <Typography variant="h2">1. Válasszon jelszót</Typography>
            <PasswordInput
              source="password"
              label="Új jelszó"
              autoComplete="new-password"
              helperText={`Legalább ${MIN_PASSWORD_LENGTH} karakter. Néhány szóból álló mondat is jó.`}
            />
            <PasswordInput
              source="repeatedPassword"
              label="Jelszó még egyszer"
              autoComplete="new-password"
            />
            <Typography variant="h2">2. Kapcsolja össze a telefonjával</Typography>
            <AuthenticatorKey {...authenticator} />
            <TotpInput />
          </StaffForm>
        )}
      </QueryState>
      {query.isError && <Link href="#/">Tovább a belépéshez</Link>}
    </StandalonePage>
  );
}
