import { formatDistance } from '@kapualj/domain/format';
import { getDistanceMeters } from '@kapualj/domain/geo';
import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { Alert, Link, Stack, TextField, Typography } from '@mui/material';
import { useState } from 'react';
import { Link as RouterLink } from 'react-router';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { ConfirmButton } from '../ui/ConfirmButton.jsx';
import { RecordSummary } from '../ui/RecordSummary.jsx';
import { RecordTable } from '../ui/RecordTable.jsx';
import { Section } from '../ui/Section.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { formatExcerpt, formatReference, sendReportAction } from './report-display.js';

// A trigram index cannot narrow a shorter query.
const MIN_QUERY_LENGTH = 3;

export function MergedNotice({ report }) {
  const { id, referenceNumber } = report.mergedInto;
  return (
    <Stack spacing={2}>
      <Alert severity="info">
        Az állapota ezt a bejelentést követi:{' '}
        <Link component={RouterLink} to={`/reports/${id}`}>
          {referenceNumber}
        </Link>
      </Alert>
      <ConfirmButton
        label="Szétválasztás"
        title="Szétválasztja a bejelentéseket?"
        successMessage="Szétválasztva."
        onConfirm={() => sendReportAction(report, 'unmerge')}
      >
        Ezt a bejelentést ezután ismét külön kell intézni.
      </ConfirmButton>
    </Stack>
  );
}

function MergeButton({ report, target }) {
  return (
    <ConfirmButton
      variant="text"
      label="Összevonás"
      title={`Összevonja ezzel: ${target.referenceNumber}?`}
      successMessage="Összevonva."
      onConfirm={() => sendReportAction(report, 'merge', { targetId: target.id })}
    >
      Ez a bejelentés ({report.referenceNumber}) kikerül a nyitottak közül, és a másik állapotát
      követi, amely most: {REPORT_STATUS_LABELS[target.status]}. A bejelentők nem látják egymás
      leírását és fényképeit.
    </ConfirmButton>
  );
}

/** The reports merged into this one, and those nearby or searched for that it could be merged into. */
export function DuplicatesSection({ report }) {
  const [q, setQuery] = useState('');
  const isSearching = q.trim().length >= MIN_QUERY_LENGTH;
  const search = useStaffQuery('/reports', { query: { q, limit: 5 }, enabled: isSearching });
  const candidates = isSearching ? (search.data?.items ?? []) : report.nearbyReports;
  const records = [
    ...report.duplicates,
    ...candidates.filter(({ id, mergedIntoId }) => ![id, mergedIntoId].includes(report.id)),
  ];
  const columns = [
    {
      label: 'Bejelentés',
      render: (other) => (
        <RecordSummary
          title={formatExcerpt(other)}
          caption={`${formatReference(other)} · ${formatDistance(getDistanceMeters(report, other))}`}
        />
      ),
    },
    {
      label: 'Művelet',
      align: 'right',
      render: (other) =>
        report.duplicates.includes(other) ? (
          <StatusChip label="Ezzel összevonva" />
        ) : (
          <MergeButton report={report} target={other} />
        ),
    },
  ];
  return (
    <Section title="Ugyanez a hiba?" description="Nyitott bejelentések a közelben.">
      <TextField
        fullWidth
        type="search"
        label="Másik bejelentés keresése"
        value={q}
        slotProps={{ htmlInput: { maxLength: 200 } }}
        onChange={({ target }) => setQuery(target.value)}
      />
      {records.length > 0 ? (
        <RecordTable columns={columns} records={records} getPath={({ id }) => `/reports/${id}`} />
      ) : (
        <Typography color="textSecondary" sx={{ mt: 1 }}>
          {search.error?.message ?? (search.isLoading ? 'Keresés…' : 'Nincs találat.')}
        </Typography>
      )}
    </Section>
  );
}
