import { Chip } from '@mui/material';
import { getToneStyle } from '../theme/tones.js';

export function StatusChip({ tone = 'neutral', label }) {
  return <Chip component="span" size="small" label={label} sx={getToneStyle(tone)} />;
}
