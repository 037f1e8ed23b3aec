import DownloadIcon from '@mui/icons-material/DownloadRounded';
import { Button } from '@mui/material';
import { downloadFile } from '../api/download-file.js';
import { useStaffAction } from '../api/useStaffAction.js';

export function DownloadButton({ path, query, label, ...buttonProps }) {
  const download = useStaffAction(() => downloadFile(path, query));
  return (
    <Button
      variant="outlined"
      startIcon={<DownloadIcon />}
      loading={download.isPending}
      onClick={() => download.mutate()}
      {...buttonProps}
    >
      {label}
    </Button>
  );
}
