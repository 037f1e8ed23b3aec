import { styled } from '@mui/material';

/** Inputs side by side, stacked where they do not fit. */
export const FieldRow = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(min(220px, 100%), 1fr))',
  alignItems: 'start',
  columnGap: 16,
  width: '100%',
});
