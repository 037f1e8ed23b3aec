import { formatTime } from '@kapualj/domain/format';
import { Alert, Box, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useParams } from 'react-router';
import { formatEventOccasion } from '../events/event-columns.jsx';
import { CountMeter } from '../ui/CountMeter.jsx';
import { Page } from '../ui/Page.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { CameraScanner } from './CameraScanner.jsx';
import { CodeForm } from './CodeForm.jsx';
import { ConflictList, RecentAdmissions } from './DoorLists.jsx';
import { ScanResult } from './ScanResult.jsx';
import { applyQueue, countAdmissions } from './door-tickets.js';
import { keepOfflineCopy } from './offline-copy.js';
import { playFeedback } from './scan-feedback.js';
import { door, useDoorState, useDoorSync } from './useDoor.js';

const RECENT_ADMISSION_COUNT = 5;

function DoorStatus({ manifest }) {
  const { queue, isOffline } = useDoorState();
  const { admittedCount, ticketCount } = countAdmissions(applyQueue(manifest, queue));
  return (
    <>
      <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
        <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          <Typography variant="h2">{manifest.event.title}</Typography>
          <Typography variant="caption" component="p" color="textSecondary">
            {formatEventOccasion(manifest.event)}
          </Typography>
        </Box>
        <CountMeter count={admittedCount} total={ticketCount} label="belépett" />
      </Stack>
      {isOffline && (
        <Alert role="status" severity="warning">
          Nincs kapcsolat, de a beléptetés működik. A jegylista frissült:{' '}
          {formatTime(manifest.generatedAt)}
        </Alert>
      )}
    </>
  );
}

function Door({ manifest, onSyncNeeded }) {
  const [lastScan, setLastScan] = useState(null);
  const [admissions, setAdmissions] = useState([]);

  function showScan(scan) {
    setLastScan(scan);
    playFeedback(scan.result);
    if (scan.result === 'admitted')
      setAdmissions((scans) => [scan, ...scans].slice(0, RECENT_ADMISSION_COUNT));
  }

  const checkIn = useMutation({
    // Mutations of one scope run one after the other.
    scope: { id: 'door' },
    mutationFn: (text) => door.checkInTicket(manifest.event.id, text),
    onSuccess: showScan,
    onError: (error) => showScan({ result: 'failed', error }),
  });

  async function undoAdmission(scan) {
    await door.undoAdmission(scan);
    setAdmissions((scans) => scans.filter(({ id }) => id !== scan.id));
    setLastScan({ ...scan, result: 'undone' });
    onSyncNeeded();
  }

  return (
    <>
      <DoorStatus manifest={manifest} />
      <ScanResult
        scan={checkIn.isPending ? { result: 'pending' } : (lastScan ?? { result: 'idle' })}
      />
      <CameraScanner onScan={checkIn.mutate} />
      <CodeForm onSubmit={checkIn.mutate} />
      <ConflictList conflicts={manifest.conflicts} />
      <RecentAdmissions admissions={admissions} onUndo={undoAdmission} />
    </>
  );
}

export function DoorPage() {
  const { id } = useParams();
  const { manifests } = useDoorState();
  const { error, refetch } = useDoorSync(id);
  useEffect(() => keepOfflineCopy(), []);
  return (
    <Box sx={{ maxWidth: 560, mx: 'auto' }}>
      <Page eyebrow="Beléptetés" title="Jegyek ellenőrzése" backPath="/door">
        <QueryState query={{ data: manifests[id], error, refetch }}>
          {(manifest) => <Door key={id} manifest={manifest} onSyncNeeded={refetch} />}
        </QueryState>
      </Page>
    </Box>
  );
}
