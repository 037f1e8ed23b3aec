import { Alert } from '@mui/material';
import { useDoorState, useDoorSync } from './useDoor.js';

/** On every page, so that offline admissions are uploaded also after the door page is left. */
export function UploadNotice() {
  const { queue, isOffline } = useDoorState();
  useDoorSync();
  if (!isOffline || queue.length === 0) return null;
  return (
    <Alert role="status" severity="warning" sx={{ position: 'sticky', bottom: 8, mt: 2 }}>
      {queue.length} művelet vár feltöltésre ezen az eszközön.
    </Alert>
  );
}
