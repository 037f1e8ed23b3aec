import { ledgerQuerySchema } from '@kapualj/domain/box-office';
import { addCalendarDays, getMonthStart, toCalendarDate } from '@kapualj/domain/budapest-time';
import DownloadIcon from '@mui/icons-material/DownloadRounded';
import { Box } from '@mui/material';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { downloadFile } from '../api/download-file.js';
import { CalendarDateInput } from '../form/CalendarDateInput.jsx';
import { FormDialogButton } from '../form/FormDialogButton.jsx';
import { ChoiceChips } from '../ui/ChoiceChips.jsx';

function listPeriods() {
  const today = toCalendarDate(Date.now());
  const lastMonthEnd = addCalendarDays(getMonthStart(today), -1);
  return [
    { name: 'Ez a hónap', from: getMonthStart(today), to: today },
    { name: 'Előző hónap', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    { name: 'Ez az év', from: `${today.slice(0, 4)}-01-01`, to: `${today.slice(0, 4)}-12-31` },
  ].map((period, id) => ({ ...period, id }));
}

function PeriodChips({ periods }) {
  const { reset } = useFormContext();
  const { from, to } = useWatch();
  const selectedPeriod = periods.find((period) => period.from === from && period.to === to);
  return (
    <Box sx={{ mb: 1.5 }}>
      <ChoiceChips
        label="Időszak"
        choices={periods}
        value={selectedPeriod?.id}
        onChange={(id) => reset(periods[id])}
      />
    </Box>
  );
}

export function LedgerExportButton() {
  const [periods] = useState(listPeriods);
  return (
    <FormDialogButton
      label="Kimutatás a könyvelésnek"
      icon={DownloadIcon}
      title="Befizetések és visszatérítések"
      description="Excelben megnyitható táblázat, soronként egy kártyás tétellel és a fizetési szolgáltató azonosítójával."
      schema={ledgerQuerySchema}
      record={periods[0]}
      onSave={(period) => downloadFile('/sales/export.csv', period)}
      saveLabel="Letöltés"
    >
      <PeriodChips periods={periods} />
      <CalendarDateInput source="from" label="Első nap" />
      <CalendarDateInput source="to" label="Utolsó nap" />
    </FormDialogButton>
  );
}
