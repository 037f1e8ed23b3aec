import InboxIcon from '@mui/icons-material/InboxRounded';
import { Stack, Typography } from '@mui/material';
import { IconTile } from './IconTile.jsx';

export function EmptyState({ icon = InboxIcon, text, children }) {
  return (
    <Stack spacing={2} sx={{ alignItems: 'center', px: 2, py: 6, textAlign: 'center' }}>
      <IconTile icon={icon} />
      <Typography color="textSecondary">{text}</Typography>
      {children}
    </Stack>
  );
}
