import { formatNumber } from '@kapualj/domain/format';
import { Box, LinearProgress } from '@mui/material';

export function CountMeter({ count, total, label }) {
  return (
    <Box sx={{ minWidth: 96 }}>
      <strong>{formatNumber(count)}</strong> / {formatNumber(total)} {label}
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={total && Math.min(100, (100 * count) / total)}
        sx={{ mt: 0.5 }}
      />
    </Box>
  );
}
