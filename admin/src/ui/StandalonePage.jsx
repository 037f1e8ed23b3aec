import { Card, Stack } from '@mui/material';
import { TwoToneTitle } from './TwoToneTitle.jsx';
import { Wordmark } from './Wordmark.jsx';

/** A centred card for a page that has no menu. */
export function StandalonePage({ title, children }) {
  return (
    <Stack
      component="main"
      spacing={3}
      sx={{ minHeight: '100dvh', maxWidth: 480, mx: 'auto', p: 2, justifyContent: 'center' }}
    >
      <Wordmark />
      <Card sx={{ p: { xs: 2.5, sm: 4 }, borderRadius: '28px' }}>
        <Stack spacing={2}>
          <TwoToneTitle title={title} />
          {children}
        </Stack>
      </Card>
    </Stack>
  );
}
