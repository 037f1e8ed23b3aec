import {
  addCalendarDays,
  resolveLocalDateTime,
  toCalendarDate,
} from '@kapualj/domain/budapest-time';
import { eventDuplicationSchema } from '@kapualj/domain/events';
import { formatTime } from '@kapualj/domain/format';
import CopyIcon from '@mui/icons-material/ContentCopyRounded';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router';
import { sendStaffRequest } from '../api/request.js';
import { DateTimeInput } from '../form/DateTimeInput.jsx';
import { FormDialogButton } from '../form/FormDialogButton.jsx';

function getSameTimeNextWeek(instant) {
  const calendarDate = addCalendarDays(toCalendarDate(instant), 7);
  return resolveLocalDateTime(`${calendarDate}T${formatTime(instant)}`)[0]?.toISOString();
}

export function DuplicateEventButton({ event }) {
  const navigate = useNavigate();
  const notify = useNotify();

  function openCopy({ id }) {
    notify('A másolat piszkozatként elkészült.', { type: 'success' });
    navigate(`/events/${id}`);
  }

  return (
    <FormDialogButton
      label="Másolás"
      icon={CopyIcon}
      title="Másolás másik időpontra"
      description="A másolat piszkozat lesz, ugyanilyen hosszú, ugyanezekkel a jegytípusokkal."
      schema={eventDuplicationSchema}
      record={{ startsAt: getSameTimeNextWeek(event.startsAt) }}
      onSave={(body) => sendStaffRequest(`/events/${event.id}/duplicate`, { method: 'POST', body })}
      onSaved={openCopy}
      saveLabel="Másolat készítése"
    >
      <DateTimeInput source="startsAt" label="Új kezdés" />
    </FormDialogButton>
  );
}
