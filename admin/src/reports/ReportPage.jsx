import PrintIcon from '@mui/icons-material/PrintRounded';
import { Button, Stack } from '@mui/material';
import { Link, useParams } from 'react-router';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { Section } from '../ui/Section.jsx';
import { AssigneeSelect } from './AssigneeSelect.jsx';
import { DuplicatesSection, MergedNotice } from './Duplicates.jsx';
import { ReportFacts } from './ReportFacts.jsx';
import { InternalNotesSection, TimelineSection } from './ReportHistory.jsx';
import { ReportStatusChips } from './ReportStatusChips.jsx';
import { StatusForm } from './StatusForm.jsx';
import { formatReference } from './report-display.js';

function ReportColumns({ report }) {
  const { reporter } = report;
  const reporterItems = [
    {
      label: 'Bejelentő',
      value: reporter ? reporter.displayName : 'Nincs hozzá felhasználói fiók',
    },
    { label: 'E-mail-cím', value: reporter?.email },
    { label: 'Követők', value: report.followerCount },
  ];
  return (
    <Stack direction={{ lg: 'row' }} sx={{ gap: 2.5, alignItems: { lg: 'flex-start' } }}>
      <Stack spacing={2.5} sx={{ flex: 1, minWidth: 0 }}>
        <Section title="A hiba" actions={<ReportStatusChips report={report} />}>
          <ReportFacts report={report} extraItems={reporterItems} />
        </Section>
        <TimelineSection report={report} />
        {!report.mergedInto && <DuplicatesSection report={report} />}
      </Stack>
      <Stack spacing={2.5} sx={{ width: { lg: 400 } }}>
        <Section title="Ügyintézés">
          <AssigneeSelect report={report} />
          {report.mergedInto ? <MergedNotice report={report} /> : <StatusForm report={report} />}
        </Section>
        <InternalNotesSection report={report} />
      </Stack>
    </Stack>
  );
}

export function ReportPage() {
  const { id } = useParams();
  const query = useStaffQuery(`/reports/${encodeURIComponent(id)}`);
  const workSheetButton = (
    <Button variant="outlined" startIcon={<PrintIcon />} component={Link} to={`/work-sheets/${id}`}>
      Munkalap
    </Button>
  );
  return (
    <Page
      eyebrow={query.data && formatReference(query.data)}
      title="Bejelentés adatai"
      backPath="/reports"
      actions={query.data && workSheetButton}
    >
      <QueryState query={query}>
        {(report) => <ReportColumns key={id} report={report} />}
      </QueryState>
    </Page>
  );
}
