import DeleteIcon from '@mui/icons-material/DeleteOutlineRounded';
import { Box, Stack } from '@mui/material';
import { useState } from 'react';
import {
  RecordContextProvider,
  useDataProvider,
  useGetOne,
  useNotify,
  useResourceContext,
} from 'react-admin';
import { useNavigate, useParams } from 'react-router';
import { ConfirmButton } from '../ui/ConfirmButton.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { SKIP_LEAVE_WARNING } from './LeaveWarning.jsx';
import { StaffForm } from './StaffForm.jsx';

function FormColumns({ aside, children }) {
  return (
    <Stack direction={{ lg: 'row' }} spacing={2.5} sx={{ alignItems: { lg: 'flex-start' } }}>
      <Stack spacing={2.5} sx={{ flex: 1, minWidth: 0 }}>
        {children}
      </Stack>
      {aside && (
        <Box
          sx={{
            width: { lg: 360 },
            position: { lg: 'sticky' },
            top: 16,
            '&:empty': { display: 'none' },
          }}
        >
          {aside}
        </Box>
      )}
    </Stack>
  );
}

/**
 * The create and edit page of the enclosing resource. `deleteWarning` is the text of the delete
 * confirmation, or a function of the record; without a text there is no delete button. A save returns
 * to the list unless `onSaved` is given. Other props are those of `StaffForm`.
 */
export function RecordForm({
  eyebrow,
  createTitle,
  editTitle,
  actions,
  aside,
  deleteWarning,
  children,
  ...formProps
}) {
  const resource = useResourceContext();
  const dataProvider = useDataProvider();
  const navigate = useNavigate();
  const notify = useNotify();
  const { id } = useParams();
  // The `meta` keeps this query apart from the partial records that react-admin copies from lists.
  const query = useGetOne(resource, { id, meta: 'form' }, { enabled: Boolean(id), gcTime: 0 });
  const listPath = `/${resource}`;
  const [creationKey] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));

  async function saveRecord(data) {
    const result = await (id
      ? dataProvider.update(resource, { id, data })
      : dataProvider.create(resource, {
          data,
          meta: { headers: { 'idempotency-key': creationKey } },
        }));
    notify('Mentve.', { type: 'success' });
    return result.data;
  }

  async function deleteRecord() {
    await dataProvider.delete(resource, { id });
    await navigate(listPath, SKIP_LEAVE_WARNING);
  }

  const warning =
    query.data && (typeof deleteWarning === 'function' ? deleteWarning(query.data) : deleteWarning);
  const deleteButton = warning && (
    <ConfirmButton
      label="Törlés"
      icon={DeleteIcon}
      variant="text"
      title="Biztosan törli?"
      successMessage="Törölve."
      isDestructive
      onConfirm={deleteRecord}
    >
      {warning}
    </ConfirmButton>
  );

  const renderForm = (record) => (
    <StaffForm
      key={id}
      record={record}
      reloadRecord={async () => (await query.refetch({ throwOnError: true })).data}
      onSave={saveRecord}
      onSaved={() => navigate(listPath)}
      secondaryAction={deleteButton}
      {...formProps}
    >
      <FormColumns aside={aside}>{children}</FormColumns>
    </StaffForm>
  );

  return (
    <RecordContextProvider value={query.data}>
      <Page
        eyebrow={eyebrow}
        title={id ? editTitle : createTitle}
        backPath={listPath}
        actions={query.data && actions}
      >
        {id ? <QueryState query={query}>{renderForm}</QueryState> : renderForm()}
      </Page>
    </RecordContextProvider>
  );
}
