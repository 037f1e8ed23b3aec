import { staffSignInSchema } from '@kapualj/domain/staff';
import { PasswordInput, TextInput } from 'react-admin';
import { StaffForm } from '../form/StaffForm.jsx';
import { TotpInput } from './TotpInput.jsx';
import { signIn } from './session-requests.js';

/** With `email`, only that account can sign in. */
export function SignInForm({ email, secondaryAction }) {
  return (
    <StaffForm
      isInline
      schema={staffSignInSchema}
      defaultValues={{ email }}
      onSave={signIn}
      saveLabel="Belépés"
      secondaryAction={secondaryAction}
    >
      <TextInput
        source="email"
        type="email"
        label="E-mail-cím"
        autoComplete="username"
        readOnly={Boolean(email)}
      />
      <PasswordInput source="password" label="Jelszó" autoComplete="current-password" />
      <TotpInput />
    </StaffForm>
  );
}
