import DownloadIcon from '@mui/icons-material/DownloadRounded';
import { Button } from '@mui/material';
import { buildUrl, sendStaffRequest } from '../api/request.js';
import { useStaffAction } from '../api/useStaffAction.js';

/** Lets the browser stream a file from `path` under `/staff` to disk. */
export function DownloadButton({ path, query, label, ...buttonProps }) {
  const download = useStaffAction(async () => {
    // A download cannot ask for a new sign-in, so the session is checked first.
    await sendStaffRequest('/session');
    const href = buildUrl(`/staff${path}`, query);
    Object.assign(document.createElement('a'), { href, download: '' }).click();
  });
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
