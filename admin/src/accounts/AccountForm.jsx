import { staffAccountInputSchema } from '@kapualj/domain/staff';
import ResetIcon from '@mui/icons-material/LockResetRounded';
import { useState } from 'react';
import { BooleanInput, CheckboxGroupInput, TextInput } from 'react-admin';
import { useNavigate, useParams } from 'react-router';
import { sendStaffRequest } from '../api/request.js';
import { FieldRow } from '../form/FieldRow.jsx';
import { SKIP_LEAVE_WARNING } from '../form/LeaveWarning.jsx';
import { RecordForm } from '../form/RecordForm.jsx';
import { loadAccount } from '../session/session-requests.js';
import { useAccount } from '../session/session-store.js';
import { ConfirmButton } from '../ui/ConfirmButton.jsx';
import { Section } from '../ui/Section.jsx';
import { SetupLinkDialog } from './SetupLinkDialog.jsx';
import { ROLE_CHOICES } from './roles.js';

const formatRoleChoice = ({ name, description }) => `${name} – ${description}`;

export function AccountForm() {
  const { id } = useParams();
  const isOwnAccount = useAccount().id === id;
  const navigate = useNavigate();
  const [invitedAccount, setInvitedAccount] = useState(null);

  function handleSaved(account) {
    if (isOwnAccount) loadAccount();
    if (account.setupUrl) setInvitedAccount(account);
    else navigate('/accounts');
  }

  async function resetAccount() {
    const account = await sendStaffRequest(`/accounts/${id}/reset`, { method: 'POST' });
    if (isOwnAccount) await navigate(new URL(account.setupUrl).hash.slice(1), SKIP_LEAVE_WARNING);
    else setInvitedAccount(account);
  }

  const resetButton = (
    <ConfirmButton
      label="Új beállító link"
      icon={ResetIcon}
      title="Új beállító linket ad ki?"
      confirmLabel="Link kiadása"
      onConfirm={resetAccount}
    >
      Elfelejtett jelszó vagy lecserélt telefon esetén használja. A mostani jelszó és hitelesítő kód
      azonnal érvénytelen lesz, a fiókot pedig minden eszközön kiléptetjük.
    </ConfirmButton>
  );

  return (
    <>
      <RecordForm
        eyebrow="Hozzáférések"
        createTitle="Új munkatárs"
        editTitle="Fiók szerkesztése"
        schema={staffAccountInputSchema}
        defaultValues={{ roles: [], isActive: true }}
        actions={resetButton}
        onSaved={handleSaved}
      >
        <Section title="Adatok">
          <FieldRow>
            <TextInput source="displayName" label="Név" autoComplete="off" />
            <TextInput source="email" type="email" label="E-mail-cím" autoComplete="off" />
          </FieldRow>
          {id && (
            <BooleanInput
              source="isActive"
              label="Beléphet"
              helperText="Ha kikapcsolja, a munkatársat mentéskor azonnal kiléptetjük."
            />
          )}
        </Section>
        <Section title="Mit végezhet?" description="Több szerepkört is választhat.">
          <CheckboxGroupInput
            source="roles"
            label="Szerepkörök"
            row={false}
            choices={ROLE_CHOICES}
            optionText={formatRoleChoice}
          />
        </Section>
      </RecordForm>
      {invitedAccount && (
        <SetupLinkDialog account={invitedAccount} onClose={() => navigate('/accounts')} />
      )}
    </>
  );
}
