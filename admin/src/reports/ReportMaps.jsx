import { formatNumber } from '@kapualj/domain/format';
import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { Alert } from '@mui/material';
import { useMemo } from 'react';
import { useListContext } from 'react-admin';
import { useNavigate } from 'react-router';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { MarkerMap } from '../map/MarkerMap.jsx';
import { QueryState } from '../ui/QueryState.jsx';
import { STATUS_STYLES, formatReference } from './report-display.js';

const toMarker = (report) => ({
  ...report,
  color: STATUS_STYLES[report.status].color,
  label: `${formatReference(report)} · ${REPORT_STATUS_LABELS[report.status]}`,
});

const selectMarkers = (data) => ({ ...data, markers: data.markers.map(toMarker) });

export function ReportMap({ report }) {
  const markers = useMemo(() => [toMarker(report)], [report]);
  return <MarkerMap label="A hiba helye" markers={markers} selectedId={report.id} height={260} />;
}

/** The reports that match the enclosing list's filters. */
export function QueueMap() {
  const navigate = useNavigate();
  const { filterValues } = useListContext();
  const query = useStaffQuery('/reports/markers', {
    query: filterValues,
    select: selectMarkers,
    placeholderData: (previousData) => previousData,
  });
  return (
    <QueryState query={query}>
      {({ markers, isTruncated }) => (
        <>
          {isTruncated && (
            <Alert severity="info">
              A térkép a legújabb {formatNumber(markers.length)} bejelentést mutatja. A többihez
              szűkítse a keresést.
            </Alert>
          )}
          <MarkerMap
            label="Bejelentések a térképen"
            markers={markers}
            height={560}
            onSelect={({ id }) => navigate(`/reports/${id}`)}
          />
        </>
      )}
    </QueryState>
  );
}
