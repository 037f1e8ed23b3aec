import { formatDateTime } from '@kapualj/domain/format';
import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { internalNoteInputSchema } from '@kapualj/domain/staff-reports';
import { Box, Stack } from '@mui/material';
import { TextInput } from 'react-admin';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { Section } from '../ui/Section.jsx';
import { ReportActionForm } from './ReportActionForm.jsx';
import { TypedText } from './ReportFacts.jsx';

/** `entries` are `{title, caption, text}`, oldest first. The newest is shown on top. */
function EntryList({ entries }) {
  return (
    <Stack component="ul" spacing={1.5} sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {entries.toReversed().map(({ title, caption, text }, index) => (
        <Box key={index} component="li" sx={{ pl: 1.5, borderLeft: 3, borderColor: 'divider' }}>
          <RecordSummary title={title} caption={caption} />
          {text && <TypedText>{text}</TypedText>}
        </Box>
      ))}
    </Stack>
  );
}

export function TimelineSection({ report }) {
  const entries = report.statusHistory.map(({ status, at, note, authorName }, index) => ({
    title:
      status === 'submitted' && index > 0
        ? 'Újranyitva: a hiba még fennáll'
        : REPORT_STATUS_LABELS[status],
    caption: [formatDateTime(at), authorName].filter(Boolean).join(' · '),
    text: note,
  }));
  return (
    <Section title="Előzmények">
      <EntryList entries={entries} />
    </Section>
  );
}

export function InternalNotesSection({ report }) {
  const entries = report.internalNotes.map(({ authorName, createdAt, text }) => ({
    title: authorName,
    caption: formatDateTime(createdAt),
    text,
  }));
  return (
    <Section title="Belső jegyzetek" description="Ezeket csak a munkatársak látják.">
      <ReportActionForm
        report={report}
        action="notes"
        schema={internalNoteInputSchema}
        saveLabel="Jegyzet mentése"
        successMessage="A jegyzetet elmentettük."
      >
        <TextInput multiline minRows={2} source="text" label="Új jegyzet" />
      </ReportActionForm>
      {entries.length > 0 && (
        <Box sx={{ mt: 2 }}>
          <EntryList entries={entries} />
        </Box>
      )}
    </Section>
  );
}
