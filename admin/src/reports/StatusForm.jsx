import { REPORT_STATUS_LABELS, getNextStatuses } from '@kapualj/domain/reports';
import { statusChangeSchema } from '@kapualj/domain/staff-reports';
import { Chip } from '@mui/material';
import { RadioButtonGroupInput, TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { ActionRow } from '../ui/ActionRow.jsx';
import { ReportActionForm } from './ReportActionForm.jsx';

function ReplyChips() {
  const { getValues, setValue } = useFormContext();
  const replies = useStaffQuery('/report-replies').data?.items ?? [];
  const appendReply = (text) =>
    setValue('note', [getValues('note'), text].filter(Boolean).join('\n'), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <ActionRow role="group" aria-label="Válaszsablon beszúrása" sx={{ pb: 1.5 }}>
      {replies.map(({ id, title, text }) => (
        <Chip key={id} variant="outlined" label={title} onClick={() => appendReply(text)} />
      ))}
    </ActionRow>
  );
}

export function StatusForm({ report }) {
  const choices = getNextStatuses(report.status).map((id) => ({
    id,
    name: REPORT_STATUS_LABELS[id],
  }));
  return (
    <ReportActionForm
      report={report}
      action="status"
      schema={statusChangeSchema}
      saveLabel="Állapot módosítása"
      successMessage="Az állapotot módosítottuk."
    >
      <RadioButtonGroupInput source="status" label="Új állapot" choices={choices} />
      <TextInput
        multiline
        minRows={3}
        source="note"
        label="Üzenet a bejelentőnek"
        helperText="Csak a bejelentő olvassa. A követők az új állapotról kapnak hírt."
      />
      <ReplyChips />
    </ReportActionForm>
  );
}
