import { Box, Stack, Typography } from '@mui/material';
import markUrl from './mark.png';

export function Wordmark() {
  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <img src={markUrl} alt="" width={40} height={40} />
      <div>
        <Box
          sx={{
            typography: 'h5',
            lineHeight: 1,
            letterSpacing: '-0.03em',
            transform: 'skewX(-10deg)',
          }}
        >
          KAPU
          <Box component="span" sx={{ color: 'primary.main' }}>
            ALJ
          </Box>
        </Box>
        <Typography variant="caption" component="div" color="textSecondary">
          Hivatali felület
        </Typography>
      </div>
    </Stack>
  );
}
