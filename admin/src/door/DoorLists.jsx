import { formatTime } from '@kapualj/domain/format';
import { Button, List, ListItem } from '@mui/material';
import { sendStaffRequest } from '../api/request.js';
import { useStaffAction } from '../api/useStaffAction.js';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { Section } from '../ui/Section.jsx';
import { SCAN_RESULTS, describeTicket } from './scan-results.js';

function ScanList({ scans, getCaption, actionLabel, onAction, ...sectionProps }) {
  if (scans.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <List disablePadding>
        {scans.map((scan) => (
          <ListItem key={scan.id} disableGutters sx={{ justifyContent: 'space-between' }}>
            <RecordSummary title={describeTicket(scan)} caption={getCaption(scan)} />
            <Button
              aria-label={`${actionLabel}: ${describeTicket(scan)}`}
              onClick={() => onAction(scan)}
              sx={{ flexShrink: 0 }}
            >
              {actionLabel}
            </Button>
          </ListItem>
        ))}
      </List>
    </Section>
  );
}

export function RecentAdmissions({ admissions, onUndo }) {
  return (
    <ScanList
      title="Legutóbbi beléptetések"
      scans={admissions}
      getCaption={({ scannedAt }) => formatTime(scannedAt)}
      actionLabel="Visszavonás"
      onAction={onUndo}
    />
  );
}

function describeConflict({ result, scannedAt, ticket }) {
  const earlierUse =
    result === 'already_used' && ticket.usedAt ? ` (${formatTime(ticket.usedAt)})` : '';
  return `Beengedve: ${formatTime(scannedAt)} · ${SCAN_RESULTS[result].title}${earlierUse}`;
}

export function ConflictList({ conflicts }) {
  const dismissal = useStaffAction(({ id }) =>
    sendStaffRequest(`/check-ins/${id}`, { method: 'DELETE' }),
  );
  return (
    <ScanList
      title="Ütközések"
      description="Ezeket a jegyeket egy kapu kapcsolat nélkül engedte be, de addigra már nem voltak érvényesek."
      scans={conflicts}
      getCaption={describeConflict}
      actionLabel="Láttam"
      onAction={dismissal.mutate}
    />
  );
}
