import { MenuItem, TextField } from '@mui/material';
import { useStaffAction } from '../api/useStaffAction.js';
import { sendReportAction } from './report-display.js';
import { useAssigneeChoices } from './useAssigneeChoices.js';

export function AssigneeSelect({ report }) {
  const { assigneeId, assigneeName } = report;
  const activeChoices = useAssigneeChoices();
  // The assignee's account can have been deactivated since.
  const isListed = !assigneeId || activeChoices.some(({ id }) => id === assigneeId);
  const choices = isListed
    ? activeChoices
    : [{ id: assigneeId, name: assigneeName }, ...activeChoices];
  const { mutate } = useStaffAction(
    (id) => sendReportAction(report, 'assignee', { assigneeId: id || null }, 'PUT'),
    {
      successMessage: 'A felelőst elmentettük.',
    },
  );
  return (
    <TextField
      select
      fullWidth
      label="Felelős"
      value={assigneeId ?? ''}
      onChange={({ target }) => mutate(target.value)}
      sx={{ mb: 2.5 }}
    >
      {[{ id: '', name: 'Nincs felelős' }, ...choices].map(({ id, name }) => (
        <MenuItem key={id} value={id}>
          {name}
        </MenuItem>
      ))}
    </TextField>
  );
}
