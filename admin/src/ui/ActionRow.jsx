import { styled } from '@mui/material';

/** A row of buttons or chips that wraps on a narrow screen. */
export const ActionRow = styled('div')({
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: 8,
});
