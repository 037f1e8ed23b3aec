import { Stack, Typography, keyframes } from '@mui/material';
import { SCAN_RESULTS } from './scan-results.js';

// Tells two admissions in a row apart.
const flash = keyframes({ from: { transform: 'scale(0.94)' } });

export function ScanResult({ scan }) {
  const { title, icon: Icon, fill, getDetail } = SCAN_RESULTS[scan.result];
  return (
    <div
      role="alert"
      aria-label="Az ellenőrzés eredménye"
      style={{ position: 'sticky', top: 8, zIndex: 2 }}
    >
      <Stack
        key={scan.id}
        sx={{
          minHeight: 160,
          p: 2,
          alignItems: 'center',
          justifyContent: 'center',
          textAlign: 'center',
          borderRadius: '24px',
          color: 'common.white',
          bgcolor: `fill.${fill}`,
          animation: `${flash} 150ms ease-out`,
        }}
      >
        <Icon sx={{ fontSize: 44 }} />
        <Typography sx={{ fontSize: '2rem', fontWeight: 700, lineHeight: 1.2 }}>{title}</Typography>
        <Typography sx={{ fontSize: '1.125rem', fontWeight: 500, lineHeight: 1.25 }}>
          {getDetail(scan)}
        </Typography>
      </Stack>
    </div>
  );
}
