import { FILL_COLORS } from '@kapualj/domain/design-tokens';
import { formatNumber } from '@kapualj/domain/format';
import { Pagination, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { MarkerMap } from '../../map/MarkerMap.jsx';
import { ChoiceChips } from '../../ui/ChoiceChips.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { RecordSummary } from '../../ui/RecordSummary.jsx';
import { RecordTable } from '../../ui/RecordTable.jsx';
import { StatusChip } from '../../ui/StatusChip.jsx';
import { PLACE_COLUMNS } from '../place-columns.jsx';
import { OptionSelect } from './OptionSelect.jsx';
import { ROW_MESSAGES, describeValue } from './import-messages.js';

const PAGE_SIZE = 25;
const ACTION_CHIPS = {
  create: { tone: 'success', label: 'Új' },
  update: { tone: 'accent', label: 'Módosul' },
  none: { tone: 'neutral', label: 'Változatlan' },
};
const ROW_NUMBER_COLUMN = { label: 'Sor', render: ({ rowNumber }) => rowNumber ?? '–' };
const PREVIEW_COLUMNS = [
  ROW_NUMBER_COLUMN,
  ...PLACE_COLUMNS,
  { label: 'Állapot', render: ({ action }) => <StatusChip {...ACTION_CHIPS[action]} /> },
];
const MESSAGE_COLUMNS = [
  ROW_NUMBER_COLUMN,
  { label: 'Név', render: ({ name }) => name || '–' },
  {
    label: 'Ok',
    render: (row) => <RecordSummary title={ROW_MESSAGES[row.code]} caption={describeValue(row)} />,
  },
];

function PagedTable({ columns, records, renderHeader }) {
  const [pageNumber, setPageNumber] = useState(1);
  const pageRecords = records.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  if (records.length === 0) return <EmptyState text="Nincs ilyen sor." />;
  return (
    <>
      {renderHeader?.(pageRecords)}
      <RecordTable columns={columns} records={pageRecords} />
      {records.length > PAGE_SIZE && (
        <Pagination
          aria-label="Lapozás"
          hidePrevButton
          hideNextButton
          size="large"
          page={pageNumber}
          count={Math.ceil(records.length / PAGE_SIZE)}
          getItemAriaLabel={(type, number) => `${number}. oldal`}
          onChange={(event, number) => setPageNumber(number)}
          sx={{ alignSelf: 'center' }}
        />
      )}
    </>
  );
}

function MessageTable({ messages }) {
  const [selectedCode, setSelectedCode] = useState('');
  const filterMessages = (code) => messages.filter((message) => !code || message.code === code);
  const choices = ['', ...new Set(messages.map(({ code }) => code))].map((id) => ({
    id,
    name: `${ROW_MESSAGES[id] ?? 'Minden ok'} (${formatNumber(filterMessages(id).length)})`,
  }));
  return (
    <>
      {choices.length > 2 && (
        <OptionSelect
          label="Ok"
          choices={choices}
          value={selectedCode}
          onChange={setSelectedCode}
        />
      )}
      <PagedTable
        key={selectedCode}
        columns={MESSAGE_COLUMNS}
        records={filterMessages(selectedCode)}
      />
    </>
  );
}

const renderMap = (rows) => (
  <MarkerMap
    label="Az alábbi helyek a térképen"
    height={280}
    markers={rows.map(({ rowNumber, name, lat, lon, isPositionApproximate }) => ({
      id: rowNumber,
      label: name,
      color: isPositionApproximate ? FILL_COLORS.orange : FILL_COLORS.blue,
      lat,
      lon,
    }))}
  />
);

export function ImportReport({ result }) {
  const { createdCount, updatedCount, previewRows, rejectedRows, warnings } = result;
  const acceptedCount = createdCount + updatedCount;
  const [listName, setListName] = useState(acceptedCount > 0 ? 'previewRows' : 'rejectedRows');
  const choices = [
    { id: 'previewRows', name: `Helyek (${formatNumber(acceptedCount)})` },
    { id: 'rejectedRows', name: `Kihagyott sorok (${formatNumber(rejectedRows.length)})` },
    { id: 'warnings', name: `Figyelmeztetések (${formatNumber(warnings.length)})` },
  ];
  return (
    <Stack spacing={2} useFlexGap>
      <ChoiceChips label="Sorok" choices={choices} value={listName} onChange={setListName} />
      {listName === 'previewRows' ? (
        <>
          <PagedTable columns={PREVIEW_COLUMNS} records={previewRows} renderHeader={renderMap} />
          {previewRows.length < acceptedCount && (
            <Typography variant="body2" color="textSecondary">
              A lista az első {formatNumber(previewRows.length)} helyet mutatja.
            </Typography>
          )}
        </>
      ) : (
        <MessageTable key={listName} messages={result[listName]} />
      )}
    </Stack>
  );
}
