import { Box, Typography } from '@mui/material';

/** Labelled values. An item that is falsy or has no value is left out. */
export function DetailList({ items, minColumnWidth = 200 }) {
  return (
    <Box
      component="dl"
      sx={{
        display: 'grid',
        gridTemplateColumns: `repeat(auto-fill, minmax(min(${minColumnWidth}px, 100%), 1fr))`,
        gap: 2,
        m: 0,
      }}
    >
      {items
        .filter((item) => item && (item.value || item.value === 0))
        .map(({ label, value }) => (
          <div key={label}>
            <Typography component="dt" variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" sx={{ fontWeight: 500, overflowWrap: 'anywhere' }}>
              {value}
            </Typography>
          </div>
        ))}
    </Box>
  );
}
